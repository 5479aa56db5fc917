import { setImmediate } from 'node:timers/promises';
import {
  type Day,
  dayEnd,
  dayStart,
  expected,
  MINUTE_MS,
  type Price,
  sumMoney,
} from '@merchant-payments/core';
import type { FeeRule } from '@merchant-payments/core/api';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import { recordActivity } from '@/domain/accounts/activity';
import { announce } from '@/domain/ledger/announce';
import { book, type NewEntry } from '@/domain/ledger/book';
import { type Ledger, lockLedger } from '@/domain/ledger/lock';
import { post, Postings } from '@/domain/ledger/postings';
import { feeVatSql } from '@/domain/ledger/vat';
import { BOOKED_AMOUNT, BOOKED_FEE, IS_CAPTURED } from '@/domain/payments/captured';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import type { Tables } from '@/lib/database/tables';
import type { Job } from '@/lib/jobs/job';

/**
 * The unit's ledger is locked for one step at a time, so its intake waits for one at most. A step ends once it has
 * changed or looked at this many payments, which take about as long.
 */
const CHANGED_A_STEP = 500;
const SEEN_A_STEP = 5000;

type Repricing = Selectable<Tables['repricings']>;
type Rule = Omit<FeeRule, 'id'> & { unitId: string };
export type RepricingSums = Pick<Repricing, 'repriced' | 'difference' | 'historyDifference'>;

export const NOTHING_REPRICED: RepricingSums = { repriced: 0, difference: 0, historyDifference: 0 };

/** Takes up a repricing whose server stopped. Two that work on the same one take turns, and neither repeats a step. */
export const repricings: Job = {
  name: 'repricings',
  pollMs: MINUTE_MS,
  run: async (context, { signal }) => {
    const unfinished = await context.db
      .selectFrom('repricings')
      .select(['id', 'unitId'])
      .where('finishedAt', 'is', null)
      .execute();
    for (const repricing of unfinished) await carryOut(context, repricing, signal);
  },
};

/** `feeFor` of core, for a row of `payments`. */
function feeAt({ ratePermille, fixedFee }: Price): RawBuilder<number> {
  return sql`((payments.amount * (${ratePermille}::numeric * 100)::bigint + 50000) / 100000 + ${fixedFee}::bigint)`;
}

function hasOtherPrice(rule: Price & Pick<Rule, 'method'>): RawBuilder<boolean> {
  return sql`payments.method = ${rule.method} and ${IS_CAPTURED}
    and (payments.rate_permille, payments.fixed_fee, payments.vat_percent)
      is distinct from (${rule.ratePermille}::numeric, ${rule.fixedFee}::bigint, ${rule.vatPercent}::numeric)`;
}

const endOf = ({ validTo }: Rule): Date | null => (validTo ? dayEnd(validTo) : null);

/** What repricing by this rule would come to. It changes and locks nothing. */
export async function estimateRepricing(db: Db, rule: Rule): Promise<RepricingSums> {
  const gain = sql`sum(fee - ${feeAt(rule)})`;
  const { rows } = await sql<RepricingSums>`
    select count(*) as repriced, coalesce(${gain} filter (where day >= payouts_from), 0) as difference,
      coalesce(${gain} filter (where day < payouts_from), 0) as history_difference
    from payments, (select payouts_from from ledgers where unit_id = ${rule.unitId}) as ledger
    where branch_id = ${rule.branchId} and ${hasOtherPrice(rule)}
      and created_at >= ${dayStart(rule.validFrom)} and created_at < ${endOf(rule) ?? 'infinity'}`.execute(
    db,
  );
  return expected(rows[0], 'one row of sums');
}

/** In the transaction that adds the rule. From then on the repricing is carried out, whatever happens to this server. */
export function beginRepricing(
  trx: Db,
  rule: Rule & { id: string },
  reason: string,
  now: Date,
): Promise<Repricing> {
  const { unitId, branchId, method } = rule;
  const span = { reachedAt: dayStart(rule.validFrom), endsAt: endOf(rule) };
  return trx
    .insertInto('repricings')
    .values({ id: uuid(), unitId, branchId, method, feeRuleId: rule.id, reason, ...span, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function carryOut(
  context: Context,
  { id, unitId }: Pick<Repricing, 'id' | 'unitId'>,
  signal?: AbortSignal,
): Promise<RepricingSums> {
  for (;;) {
    const postings = new Postings();
    const state = await context.db.transaction().execute(async (trx) => {
      const ledger = await lockLedger(trx, unitId);
      const repricing = await trx
        .selectFrom('repricings')
        .innerJoin('feeRules', 'feeRules.id', 'feeRuleId')
        .selectAll('repricings')
        .select(['ratePermille', 'fixedFee', 'vatPercent'])
        .where('repricings.id', '=', id)
        .executeTakeFirstOrThrow();
      return repricing.finishedAt ? repricing : step(context, trx, ledger, repricing, postings);
    });
    announce(context, postings);
    if (state.finishedAt) context.events.emit('changed', { topic: 'unit', unitId, branchId: state.branchId });
    if (state.finishedAt || signal?.aborted) return state;
    // The embedded database answers without leaving the event loop, which must still get its turn.
    await setImmediate();
  }
}

async function step(
  context: Context,
  trx: Db,
  ledger: Ledger,
  repricing: Repricing & Price,
  postings: Postings,
): Promise<Repricing> {
  const { id, unitId, branchId, method } = repricing;
  const { last, days } = await repriceNext(trx, ledger, repricing);
  for (const { day, gain, vatChange } of days)
    postings.changeFees({ unitId, branchId, method, day }, -gain, vatChange);
  const history = days.filter(({ day }) => day < ledger.payoutsFrom);
  const payable = days.filter(({ day }) => day >= ledger.payoutsFrom);
  const sums = {
    repriced: days.reduce((count, day) => count + day.count, repricing.repriced),
    difference: sumMoney([repricing.difference, ...payable.map(({ gain }) => gain)]),
    vatChange: sumMoney([repricing.vatChange, ...payable.map(({ vatChange }) => vatChange)]),
    historyDifference: sumMoney([repricing.historyDifference, ...history.map(({ gain }) => gain)]),
  };
  const progress = last ?? (await finish(context, trx, ledger, { ...repricing, ...sums }, postings));
  if (last) await post(trx, postings);
  return trx
    .updateTable('repricings')
    .set({ ...sums, ...progress })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

interface Step {
  /** Null if the step came to the end. */
  last: Pick<Repricing, 'reachedAt' | 'reachedId'> | null;
  days: { day: Day; count: number; gain: number; vatChange: number }[];
}

async function repriceNext(trx: Db, ledger: Ledger, repricing: Repricing & Price): Promise<Step> {
  const { id, branchId, reachedAt, reachedId, endsAt, ratePermille, fixedFee, vatPercent } = repricing;
  const vatOf = (rows: string): RawBuilder<number> =>
    sql`coalesce(${feeVatSql(sql.id(rows, 'fee'), sql.id(rows, 'vat_percent'))}, 0)`;
  const { rows } = await sql<Step>`
    with passed as materialized (
      select * from (
        select id, created_at, fee, rate_permille, fixed_fee, vat_percent, ${hasOtherPrice(repricing)} as changes,
          row_number() over (order by created_at, id) = ${sql.lit(SEEN_A_STEP)} as is_last_seen
        from payments
        where branch_id = ${branchId} and (created_at, id) > (${reachedAt}::timestamptz, ${reachedId}::uuid)
          and created_at < ${endsAt ?? 'infinity'}
        order by created_at, id limit ${sql.lit(SEEN_A_STEP)}
      ) as seen where changes or is_last_seen
      order by created_at, id limit ${sql.lit(CHANGED_A_STEP)}
    ), changed as (
      update payments set fee = ${feeAt(repricing)}, rate_permille = ${ratePermille}, fixed_fee = ${fixedFee},
        vat_percent = ${vatPercent}, booked_amount = ${BOOKED_AMOUNT}, booked_fee = ${BOOKED_FEE}
      where id = any(array(select id from passed where changes))
      returning id, day, amount, fee, vat_percent
    ), kept as (
      insert into fee_changes (repricing_id, payment_id, paid_at, amount, fee_before, fee_after, fixed_fee_before,
        rate_permille_before, vat_percent_before, is_history)
      select ${id}, id, created_at, amount, passed.fee, changed.fee, fixed_fee, rate_permille, passed.vat_percent,
        day < ${ledger.payoutsFrom}
      from changed join passed using (id)
    )
    select
      (select json_build_object('reachedAt', created_at, 'reachedId', id) from passed
        where is_last_seen or (select count(*) from passed) = ${sql.lit(CHANGED_A_STEP)}
        order by created_at desc, id desc limit 1) as last,
      (select coalesce(json_agg(by_day), '[]') from (
        select day, count(*), sum(passed.fee - changed.fee) as gain, sum(${vatOf('changed')} - ${vatOf('passed')}) as "vatChange"
        from changed join passed using (id) group by day
      ) as by_day) as days`.execute(trx);
  return expected(rows[0], 'one row for the step');
}

async function finish(
  context: Context,
  trx: Db,
  ledger: Ledger,
  { id, unitId, branchId, method, reason, repriced, difference, vatChange }: Repricing,
  postings: Postings,
): Promise<{ finishedAt: Date; payoutDay: Day | null }> {
  const now = context.clock.now();
  const money = { amount: difference, fee: 0 - difference, feeVat: vatChange };
  const entry: NewEntry = { kind: 'repricing', causeId: id, branchId, reason, ...money };
  const { entries } = await book(
    trx,
    ledger,
    now,
    difference !== 0 || vatChange !== 0 ? [entry] : [],
    postings,
  );
  const details = { repricingId: id, branchId, method, repriced, difference, reason };
  if (repriced > 0) await recordActivity(trx, context, { id: null, unitId }, { action: 'repriced', details });
  return { finishedAt: now, payoutDay: entries[0]?.payoutDay ?? null };
}
