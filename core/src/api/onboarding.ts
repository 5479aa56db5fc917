import { z } from 'zod';
import { defineCalls } from './contract';
import { feeRule } from './fees';
import { count, day, id } from './fields';
import { newBranch } from './units';

export const MAX_BRANCHES_AT_ONCE = 2000;
const MAX_PRICES_OF_BRANCH = 40;

const price = feeRule.pick({ method: true, ratePermille: true, fixedFee: true, vatPercent: true }).extend({
  /** Without it, the unit's `payoutsFrom`. */
  validFrom: day.optional(),
});

export const pricedBranch = newBranch.extend({ prices: z.array(price).max(MAX_PRICES_OF_BRANCH) });
export type PricedBranch = z.infer<typeof pricedBranch>;

const counts = z.object({ added: count, unchanged: count });

export const onboardingCalls = defineCalls({
  'POST /provider/onboarding': {
    summary: 'Add a unit’s branches with their prices: all, or none. What is there already is left as it is',
    access: 'provider',
    maxBodyBytes: 16 * 2 ** 20,
    body: z.object({
      unitId: id,
      branches: z.array(pricedBranch).min(1).max(MAX_BRANCHES_AT_ONCE),
      dryRun: z.boolean().default(false),
    }),
    reply: z.object({ branches: counts, prices: counts, payoutsFrom: day }),
  },
});
