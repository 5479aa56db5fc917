import { randomUUID } from 'node:crypto';
import type { Branch, Page, ParsedInput } from '@merchant-payments/core/api';
import type { Selectable } from 'kysely';
import { recordActivity } from '@/domain/accounts/activity';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { refuseOn } from '@/lib/database/failures';
import { matching } from '@/lib/database/filters';
import { newestFirst, type Paging } from '@/lib/database/paging';
import type { Tables } from '@/lib/database/tables';
import { found } from '@/lib/errors';
import { EVERY_UNIT, type ProviderVisibility, type Viewer, type Visibility, within } from '@/lib/visibility';
import { requireOwnName } from './branch-names';

/** Only the provider's list has `bankAccount` in its reply's schema, so only that one passes it on. */
type BranchWithAccount = Branch & { bankAccount: string };

export function maskAccount(account: string): string {
  return `****${account.slice(-4)}`;
}

function present(branch: Selectable<Tables['branches']>): BranchWithAccount {
  return { ...branch, bankAccountMasked: maskAccount(branch.bankAccount) };
}

/** For the provider, who names a branch without its unit. */
export async function unitOfBranch(db: Db, branchId: string): Promise<string> {
  const branches = db.selectFrom('branches').where(within(EVERY_UNIT, 'branches'));
  return found(await branches.select('unitId').where('id', '=', branchId).executeTakeFirst()).unitId;
}

export async function listBranches(
  db: Db,
  visible: ProviderVisibility,
  { mid, ...paging }: Paging & { mid?: string | undefined },
): Promise<Page<BranchWithAccount>> {
  const branches = db
    .selectFrom('branches')
    .selectAll()
    .where(within(visible, 'branches', 'id'))
    .where(matching({ mid }));
  const page = await newestFirst(branches, paging, 'branches');
  return { ...page, items: page.items.map(present) };
}

export async function addBranch(
  context: Context,
  fields: ParsedInput<'POST /provider/branches'>['body'],
): Promise<Branch> {
  const branch = await context.db.transaction().execute(async (trx) => {
    const added = await trx
      .insertInto('branches')
      .values({ id: randomUUID(), ...fields, createdAt: context.clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(
        refuseOn({ branch_mid: 'mid_taken', one_head_office: 'head_office_taken', branch_unit: 'not_found' }),
      );
    await requireOwnName(trx, added);
    return added;
  });
  return announced(context, branch);
}

export async function changeBranch(
  context: Context,
  { viewer, visible }: { viewer: Viewer; visible: Visibility },
  id: string,
  changes: ParsedInput<'PATCH /branches/:id'>['body'],
): Promise<Branch> {
  const branch = await context.db.transaction().execute(async (trx) => {
    const before = await trx.selectFrom('branches').select('name').where('id', '=', id).executeTakeFirst();
    const updated = await trx
      .updateTable('branches')
      .set((row) => ({ name: changes.name ?? row.ref('name'), active: changes.active ?? row.ref('active') }))
      .where(within(visible, 'branches', 'id'))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
    const changed = found(updated);
    const { name, active } = changed;
    if (name !== before?.name) await requireOwnName(trx, changed);
    await recordActivity(trx, context, viewer, {
      action: 'branch_changed',
      details: { branchId: id, name, active },
    });
    return changed;
  });
  return announced(context, branch);
}

export function announced({ events }: Context, branch: Selectable<Tables['branches']>): Branch {
  events.emit('changed', { topic: 'unit', unitId: branch.unitId, branchId: branch.id });
  return present(branch);
}
