import { type Day, type Method, type Price, ruleInForce } from '@merchant-payments/core';
import { type Context, perServer } from '@/lib/context';

/** A branch's price for a method on a day. */
export type PriceList = (method: Method, day: Day) => Price | undefined;

const cacheOf = perServer(() => new Map<string, { version: number; prices: PriceList }>());

/** Kept until the unit's ledger has another version, which adding a rule gives it. */
export async function priceListOf(
  context: Context,
  branch: { branchId: string; version: number },
): Promise<PriceList> {
  const cached = cacheOf(context).get(branch.branchId);
  if (cached?.version === branch.version) return cached.prices;
  const rules = await context.preparedDb
    .selectFrom('feeRules')
    .select(['method', 'ratePermille', 'fixedFee', 'validFrom'])
    .where('branchId', '=', branch.branchId)
    .where((where) => where.not('superseded'))
    .execute();
  const prices: PriceList = (method, day) =>
    ruleInForce(
      rules.filter((rule) => rule.method === method),
      day,
    );
  cacheOf(context).set(branch.branchId, { version: branch.version, prices });
  return prices;
}
