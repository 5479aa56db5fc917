import { randomUUID } from 'node:crypto';
import { addDays, currentPayoutDay, type Day } from '@merchant-payments/core';
import type { Page, ParsedInput, Unit } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { recordActivity } from '@/domain/accounts/activity';
import { inviteUser } from '@/domain/accounts/invitations';
import { lockLedger } from '@/domain/ledger/lock';
import { modeOnDay } from '@/domain/ledger/payout-of';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { newestFirst, type Paging } from '@/lib/database/paging';
import { refuse } from '@/lib/errors';
import { type Viewer, wholeUnit, within } from '@/lib/visibility';

/** Before any day that a payment can have. */
const FIRST_MODE_FROM = '1900-01-01';

function unitsOn(db: Db, today: Day) {
  return db
    .selectFrom('units')
    .innerJoin('ledgers', 'ledgers.unitId', 'units.id')
    .leftJoin('payoutModes as pending', (join) =>
      join.onRef('pending.unitId', '=', 'units.id').on('pending.fromDay', '>', today),
    )
    .selectAll('units')
    .select(['payoutsFrom', 'pending.mode as payoutModePending', 'pending.fromDay as payoutModePendingFrom'])
    .select(modeOnDay(sql.ref('units.id'), sql.val(today)).as('payoutMode'));
}

export function readUnit(db: Db, unitId: string, today: Day): Promise<Unit> {
  return unitsOn(db, today).where('units.id', '=', unitId).executeTakeFirstOrThrow();
}

export function listUnits({ db, clock }: Context, paging: Paging): Promise<Page<Unit>> {
  return newestFirst(unitsOn(db, clock.today()), paging, 'units');
}

export function addUnit(
  context: Context,
  {
    name,
    taxCode,
    payoutMode,
    payoutsFrom,
    payoutDelayDays,
    admin,
  }: ParsedInput<'POST /provider/units'>['body'],
): Promise<Unit & { inviteUrl: string }> {
  const unitId = randomUUID();
  const today = context.clock.today();
  return context.db.transaction().execute(async (trx) => {
    await trx
      .insertInto('units')
      .values({ id: unitId, name, taxCode, payoutDelayDays, createdAt: context.clock.now() })
      .execute();
    await trx
      .insertInto('ledgers')
      .values({ unitId, payoutsFrom: payoutsFrom ?? today })
      .execute();
    await trx
      .insertInto('payoutModes')
      .values({ unitId, fromDay: FIRST_MODE_FROM, mode: payoutMode })
      .execute();
    const { inviteUrl } = await inviteUser(context, trx, {
      unitId,
      ...admin,
      role: 'hq_admin',
      branchId: null,
      canRefund: true,
    });
    return { ...(await readUnit(trx, unitId, today)), inviteUrl };
  });
}

export async function changePayoutDelay(
  { db, clock, events }: Context,
  unitId: string,
  payoutDelayDays: number,
): Promise<Unit> {
  await db.transaction().execute(async (trx) => {
    await lockLedger(trx, unitId);
    await trx.updateTable('units').set({ payoutDelayDays }).where('id', '=', unitId).execute();
  });
  for (const topic of ['unit', 'payouts'] as const) events.emit('changed', { topic, unitId, branchId: null });
  return readUnit(db, unitId, clock.today());
}

async function hasHeadOffice(db: Db, unitId: string): Promise<boolean> {
  const headOffice = db
    .selectFrom('branches')
    .where(within(wholeUnit(unitId), 'branches'))
    .where('isHeadOffice', '=', true);
  return (await headOffice.select('id').executeTakeFirst()) !== undefined;
}

/** Applies from tomorrow. Choosing today's mode withdraws a pending change. */
export async function changePayoutMode(
  context: Context,
  viewer: Viewer,
  { mode, modeSeen }: ParsedInput<'PUT /unit/payout-mode'>['body'],
): Promise<Unit> {
  const { unitId } = viewer;
  const unit = await context.db.transaction().execute(async (trx) => {
    const today = currentPayoutDay(await lockLedger(trx, unitId), context.clock.today());
    const before = await readUnit(trx, unitId, today);
    if (mode === (before.payoutModePending ?? before.payoutMode)) return before;
    if (modeSeen && modeSeen !== before.payoutMode) refuse('payout_mode_in_force');
    const startsAggregating = mode === 'hq_aggregate' && mode !== before.payoutMode;
    if (startsAggregating && !(await hasHeadOffice(trx, unitId))) refuse('no_head_office');
    const fromDay = addDays(today, 1);
    await trx.deleteFrom('payoutModes').where('unitId', '=', unitId).where('fromDay', '>', today).execute();
    if (mode !== before.payoutMode)
      await trx.insertInto('payoutModes').values({ unitId, fromDay, mode }).execute();
    await recordActivity(trx, context, viewer, { action: 'payout_mode_changed', details: { mode, fromDay } });
    return readUnit(trx, unitId, today);
  });
  context.events.emit('changed', { topic: 'unit', unitId, branchId: null });
  return unit;
}
