import { DAY_MS } from '@merchant-payments/core';
import type { Branch, ParsedInput } from '@merchant-payments/core/api';
import type { Selectable } from 'kysely';
import { recordActivity } from '@/domain/accounts/activity';
import { adminsOf } from '@/domain/accounts/recipients';
import { lockLedger } from '@/domain/ledger/lock';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import type { Tables } from '@/lib/database/tables';
import { type Mail, paragraphs, queueMail } from '@/lib/mail/queue';
import { announced, maskAccount, unitOfBranch } from './branches';

type BranchRow = Selectable<Tables['branches']>;
type PayeeChange = 'bank_account_changed' | 'head_office_changed';

const ACCOUNT_FIELDS = ['bankName', 'bankAccount', 'accountHolder'] as const;

/** Changes where later payout runs send money. Transfers that exist keep the account that they were made for. */
export async function changePayee(
  context: Context,
  id: string,
  changes: ParsedInput<'PATCH /provider/branches/:id'>['body'],
): Promise<Branch> {
  const unitId = await unitOfBranch(context.db, id);
  const branch = await context.db.transaction().execute(async (trx) => {
    await lockLedger(trx, unitId);
    const before = await trx
      .selectFrom('branches')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const becomesHeadOffice = changes.isHeadOffice && !before.isHeadOffice;
    const formerHeadOffice = becomesHeadOffice ? await unseatHeadOffice(trx, unitId) : undefined;
    const after = await trx
      .updateTable('branches')
      .set({ bankAccount: before.bankAccount, ...changes })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (ACCOUNT_FIELDS.some((field) => before[field] !== after[field]))
      await tellUnit(context, trx, 'bank_account_changed', before, after);
    if (becomesHeadOffice) await tellUnit(context, trx, 'head_office_changed', formerHeadOffice, after);
    return after;
  });
  for (const topic of ['unit', 'payouts'] as const)
    context.events.emit('changed', { topic, unitId, branchId: null });
  return announced(context, branch);
}

function unseatHeadOffice(trx: Db, unitId: string): Promise<BranchRow | undefined> {
  return trx
    .updateTable('branches')
    .set({ isHeadOffice: false })
    .where((where) => where.and({ unitId, isHeadOffice: true }))
    .returningAll()
    .executeTakeFirst();
}

function accountInWords({ bankName, bankAccount, accountHolder }: BranchRow): string {
  return [bankName, maskAccount(bankAccount), accountHolder].filter(Boolean).join(' · ');
}

async function tellUnit(
  context: Context,
  trx: Db,
  action: PayeeChange,
  before: BranchRow | undefined,
  after: BranchRow,
): Promise<void> {
  const { id: branchId, unitId, name, mid } = after;
  const [account, accountBefore] = [accountInWords(after), before && accountInWords(before)];
  const details = { branchId, name, account, accountBefore };
  await recordActivity(trx, context, { id: null, unitId }, { action, details });
  const mail = changeMail(action, mid, account, accountBefore);
  for (const { email } of await adminsOf(trx, unitId)) await queueMail(context, trx, email, mail);
}

const HEADLINES: Record<PayeeChange, (mid: string) => [vi: string, en: string]> = {
  bank_account_changed: (mid) => [
    `Tài khoản nhận tiền của ${mid} đã được đổi`,
    `The bank account of ${mid} was changed`,
  ],
  head_office_changed: (mid) => [
    `${mid} nay là trụ sở chính, nơi nhận các kỳ quyết toán gộp`,
    `${mid} is now the head office, which aggregated payouts go to`,
  ],
};

/** It names the branch by its merchant ID, so that it holds nothing that a merchant typed. */
function changeMail(change: PayeeChange, mid: string, account: string, accountBefore = '–'): Mail {
  const [vi, en] = HEADLINES[change](mid);
  return {
    subject: `${vi} / ${en}`,
    text: paragraphs(
      `${vi}.\nTài khoản mới: ${account}\nTài khoản trước đây: ${accountBefore}`,
      'Các lệnh chuyển khoản lập từ bây giờ sẽ dùng tài khoản mới. Nếu đơn vị không yêu cầu thay đổi này, hãy báo ngay cho nhà cung cấp.',
      `${en}.\nNew account: ${account}\nEarlier account: ${accountBefore}`,
      'Transfers that are ordered from now on go to the new account. If your unit did not ask for this, tell the provider at once.',
    ),
    usefulForMs: 7 * DAY_MS,
  };
}
