import type { Account, ActivityDetails } from '@merchant-payments/core/api';
import { activityTexts } from '@/constants/texts/activity';
import { branchTexts } from '@/constants/texts/branches';
import { termTexts } from '@/constants/texts/terms';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';

type FactName = keyof typeof activityTexts.en.facts;
type Wording = Partial<Record<FactName, string | false>>;

/** An entry's details in words, the most telling first. */
export function useFacts(): (details: ActivityDetails) => { label: string; words: string }[] {
  const t = useTexts(activityTexts);
  const { modes } = useTexts(branchTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { branchName } = useBranches();

  const ofUser = ({
    name,
    email,
    role,
    branchId,
    canRefund,
    refundLimit,
    active,
  }: Partial<Account>): Wording => ({
    name,
    email,
    role: role && terms.roles[role],
    branch: branchId === null ? terms.allBranches : branchName(branchId),
    permission: canRefund !== undefined && (canRefund ? terms.mayRefund : t.mayNotRefund),
    refundLimit:
      refundLimit === null ? t.noLimit : refundLimit !== undefined && t.limit(format.money(refundLimit)),
    status: active !== undefined && (active ? terms.active : terms.inactive),
  });
  const ofChange = ({ before = {}, after = {} }: ActivityDetails): Wording => {
    const earlier = ofUser(before);
    return Object.fromEntries(
      stated(ofUser(after)).map(([name, words]) => [name, t.changed(earlier[name] || '–', words)]),
    );
  };

  return (details) => {
    const { amount, mode, fromDay, from, to, account, accountBefore } = details;
    const { amountBefore, difference, repriced, method } = details;
    const money = amount !== undefined && format.money(amount);
    return stated({
      // Only in an invitation, which also has a role, is the branch a user's.
      ...ofUser({ ...details, branchId: details.role && details.branchId }),
      ...ofChange(details),
      amount: money && amountBefore !== undefined ? t.changed(format.money(amountBefore), money) : money,
      payments:
        repriced !== undefined &&
        method &&
        [terms.payments(repriced), terms.methods[method], branchName(details.branchId ?? undefined)]
          .filter(Boolean)
          .join(' · '),
      orderId: details.orderId,
      difference: !!difference && format.money(difference),
      requester: details.requestedByName,
      reason: details.reason,
      declineReason: details.declineReason,
      account: account && accountBefore ? t.changed(accountBefore, account) : account,
      mode: mode && modes[mode],
      starts: fromDay && t.fromDay(format.day(fromDay)),
      format: details.format?.toUpperCase(),
      period: from && to && format.period({ from, to }),
      gatewayRef: details.gatewayRef,
      note: details.note,
      device: details.device ?? undefined,
      address: details.address,
    }).map(([name, words]) => ({ label: t.facts[name], words }));
  };
}

function stated(wording: Wording): [FactName, string][] {
  return Object.entries(wording).filter(([, words]) => words) as [FactName, string][];
}
