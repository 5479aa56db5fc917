import type { Day, Method, Price } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Ledger } from '@/domain/ledger/lock';
import { type Context, perServer } from '@/lib/context';

export interface KnownBranch extends Ledger {
  branchId: string;
  mid: string;
  lineFailureCodes: string[];
  rules: Partial<Record<Method, (Price & { validFrom: Day })[]>>;
}

const rememberedBy = perServer(() => new Map<string, KnownBranch>());

/** Undefined until this server has read the branch. A branch never moves to another unit. */
export function rememberedUnitOf(context: Context, mid: string): string | undefined {
  return rememberedBy(context).get(mid)?.unitId;
}

/**
 * Branches by MID, with their ledgers, fee rules and line failures. Unless `fresh`, they may be as this server last read them:
 * a write checks the ledger's version, so an outdated one costs a second attempt and never a wrong figure.
 */
export async function knownBranches(
  context: Context,
  mids: string[],
  fresh: boolean,
): Promise<Map<string, KnownBranch>> {
  const remembered = rememberedBy(context);
  const wanted = fresh ? mids : mids.filter((mid) => !remembered.has(mid));
  if (wanted.length === 0) return remembered;
  const { rows } = await sql<KnownBranch>`
    select branches.id as branch_id, mid, ledgers.*, (
      select coalesce(json_object_agg(method, prices), '{}') from (
        select method, json_agg(json_build_object('ratePermille', rate_permille, 'fixedFee', fixed_fee,
          'vatPercent', vat_percent, 'validFrom', valid_from)) as prices
        from fee_rules where branch_id = branches.id and not superseded group by method
      ) as by_method
    ) as rules, array(select code from failure_codes where charge = 'line_failure') as line_failure_codes
    from branches join ledgers using (unit_id) where mid = any(${[...new Set(wanted)]}::text[])`.execute(
    context.preparedDb,
  );
  for (const branch of rows) remembered.set(branch.mid, branch);
  return remembered;
}
