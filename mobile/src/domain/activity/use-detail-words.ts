import type { ActivityDetails, User } from '@merchant-payments/core/api';
import { activityTexts } from '@/constants/texts/activity';
import { filterTexts } from '@/constants/texts/filters';
import { termTexts } from '@/constants/texts/terms';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';

/** An entry's details as short phrases, the most telling first. */
export function useDetailWords(): (details: ActivityDetails) => string[] {
  const t = useTexts(activityTexts);
  const { roles } = useTexts(termTexts);
  const { allBranches } = useTexts(filterTexts);
  const format = useFormat();
  const { branchName } = useBranches();

  const userWords = ({
    name,
    email,
    role,
    branchId,
    canRefund,
    active,
  }: Partial<User>): (string | undefined)[] => [
    name,
    email,
    role && roles[role],
    branchId === null ? allBranches : branchId && branchName(branchId),
    canRefund === undefined ? undefined : canRefund ? t.mayRefund : t.mayNotRefund,
    active === undefined ? undefined : active ? t.active : t.inactive,
  ];
  const changes = ({ before = {}, after = {} }: ActivityDetails): (string | undefined)[] => {
    const earlier = userWords(before);
    return userWords(after).map((now, index) => now && t.changed(earlier[index] ?? '', now));
  };

  return (details) => {
    const { name, email, role, active, amount, mode, fromDay, from, to } = details;
    return [
      ...userWords({ name, email, role, active }),
      ...changes(details),
      amount && format.money(amount),
      details.orderId,
      details.reason,
      mode && t.modes[mode],
      fromDay && t.fromDay(format.day(fromDay)),
      details.format?.toUpperCase(),
      from && to && format.period({ from, to }),
      details.gatewayRef,
      details.note,
      details.device,
      details.address,
    ].filter((words): words is string => !!words);
  };
}
