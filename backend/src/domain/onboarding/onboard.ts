import { randomUUID } from 'node:crypto';
import type { CallReply, ParsedInput, PricedBranch } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { examineRule, storeRule } from '@/domain/fees/rules';
import { type Ledger, lockLedger } from '@/domain/ledger/lock';
import { lockBranchNames } from '@/domain/units/branch-names';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { refuseOn } from '@/lib/database/failures';
import { arrayOf, rowSource } from '@/lib/database/rows';
import { Refusal, refuse } from '@/lib/errors';
import { type BranchFacts, OnboardingPlan, type RuleFacts } from './plan';

const branchRows = rowSource<BranchFacts>({
  ...{ id: 'uuid', unitId: 'uuid', mid: 'text', name: 'text', isHeadOffice: 'boolean' },
  ...{ bankAccount: 'text', bankName: 'text', accountHolder: 'text' },
});
const ruleRows = rowSource<RuleFacts>({
  ...{ unitId: 'uuid', branchId: 'uuid', method: 'text', validFrom: 'date' },
  ...{ ratePermille: 'numeric', fixedFee: 'bigint', vatPercent: 'numeric' },
});

/** One transaction, which names every problem before it adds anything. The same branches again change nothing. */
export async function onboard(
  { db, clock, events }: Context,
  { unitId, branches, dryRun }: ParsedInput<'POST /provider/onboarding'>['body'],
): Promise<CallReply<'POST /provider/onboarding'>> {
  const reply = await db.transaction().execute(async (trx) => {
    const ledger = await lockLedger(trx, unitId);
    const plan = await planOf(trx, ledger, branches);
    if (plan.problems.length > 0) refuse('onboarding_refused', { problems: plan.problems });
    if (!dryRun) await store(trx, plan, clock.now());
    const countsOf = (given: number, added: number) => ({ added, unchanged: given - added });
    return {
      branches: countsOf(branches.length, plan.newBranches.length),
      prices: countsOf(
        branches.flatMap(({ prices }) => prices).length,
        plan.rulesOfNewBranches.length + plan.rulesOfOldBranches.length,
      ),
      payoutsFrom: ledger.payoutsFrom,
    };
  });
  events.emit('changed', { topic: 'unit', unitId, branchId: null });
  return reply;
}

async function planOf(
  trx: Db,
  { unitId, payoutsFrom }: Ledger,
  given: PricedBranch[],
): Promise<OnboardingPlan> {
  await lockBranchNames(trx, unitId);
  const mids = arrayOf(
    'text',
    given.map(({ mid }) => mid),
  );
  const branches = await trx
    .selectFrom('branches')
    .selectAll()
    .where(sql<boolean>`unit_id = ${unitId} or mid = any(${mids})`)
    .execute();
  const rules = await trx
    .selectFrom('feeRules')
    .selectAll()
    .where((where) => where.and({ unitId, superseded: false }))
    .execute();
  const plan = new OnboardingPlan({ unitId, payoutsFrom, branches, rules });
  for (const branch of given) plan.take(branch);
  for (const { mid, rule } of plan.rulesOfOldBranches) {
    await examineRule(trx, rule, false).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      plan.object(mid, { ...error.body, message: `${rule.method} from ${rule.validFrom}: ${error.message}` });
    });
  }
  return plan;
}

async function store(trx: Db, plan: OnboardingPlan, now: Date): Promise<void> {
  // Branches are listed in the order in which they were added, so each gets a millisecond of its own.
  await sql`
    insert into branches (${branchRows.columns}, created_at)
    select given.*, ${now}::timestamptz + row_number() over () * interval '1 ms' from ${branchRows.table(plan.newBranches)}`
    .execute(trx)
    .catch(refuseOn({ branch_mid: 'mid_taken', one_head_office: 'head_office_taken' }));
  await sql`
    insert into fee_rules (${ruleRows.columns}, id, created_at)
    select given.*, gen_random_uuid(), ${now}::timestamptz from ${ruleRows.table(plan.rulesOfNewBranches)}`.execute(
    trx,
  );
  for (const { rule } of plan.rulesOfOldBranches) await storeRule(trx, { ...rule, id: randomUUID() }, now);
}
