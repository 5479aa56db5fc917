import { randomUUID } from 'node:crypto';
import { type Day, type ErrorBody, errorBody, type Method, type Price } from '@merchant-payments/core';
import type { PricedBranch } from '@merchant-payments/core/api';
import { nameAsRead } from '@/domain/units/branch-names';

export interface BranchFacts {
  id: string;
  unitId: string;
  mid: string;
  name: string;
  isHeadOffice: boolean;
  bankAccount: string;
  bankName: string | null;
  accountHolder: string | null;
}

export interface RuleFacts extends Price {
  unitId: string;
  branchId: string;
  method: Method;
  validFrom: Day;
}

interface Known {
  unitId: string;
  payoutsFrom: Day;
  /** The unit's, and any other that has one of the given merchant IDs. */
  branches: BranchFacts[];
  rules: RuleFacts[];
}

/** A branch's name is left out, since its admin may have changed it. */
const FIXED_FIELDS = ['bankAccount', 'bankName', 'accountHolder', 'isHeadOffice'] as const;
const PRICE_FIELDS = ['ratePermille', 'fixedFee', 'vatPercent'] as const;
const placeOf = ({ branchId, method, validFrom }: RuleFacts): string => branchId + method + validFrom;

/** Works out, without touching the database, what some branches add and what stands in their way. */
export class OnboardingPlan {
  readonly newBranches: BranchFacts[] = [];
  readonly rulesOfNewBranches: RuleFacts[] = [];
  /** These may reach back to captured payments, which only the database can tell. */
  readonly rulesOfOldBranches: { mid: string; rule: RuleFacts }[] = [];
  readonly problems: (ErrorBody & { mid: string })[] = [];
  readonly #byMid: Map<string, BranchFacts>;
  readonly #rules: Map<string, RuleFacts>;
  readonly #names: Set<string>;
  readonly #listed = new Set<string>();
  #hasHeadOffice: boolean;

  constructor(private readonly known: Known) {
    const own = known.branches.filter(({ unitId }) => unitId === known.unitId);
    this.#byMid = new Map(known.branches.map((branch) => [branch.mid, branch]));
    this.#rules = new Map(known.rules.map((rule) => [placeOf(rule), rule]));
    this.#names = new Set(own.map(({ name }) => nameAsRead(name)));
    this.#hasHeadOffice = own.some(({ isHeadOffice }) => isHeadOffice);
  }

  take(given: PricedBranch): void {
    const { mid, prices } = given;
    const stored = this.#byMid.get(mid);
    if (this.#isRepeat(mid)) return this.object(mid, errorBody('listed_twice', { what: 'merchant ID' }));
    if (stored && stored.unitId !== this.known.unitId) return this.object(mid, errorBody('mid_taken'));
    const field = stored && FIXED_FIELDS.find((name) => given[name] && given[name] !== stored[name]);
    if (field) return this.object(mid, errorBody('branch_differs', { field }));

    const { id: branchId, unitId } = stored ?? this.#addBranch(given);
    for (const { validFrom = this.known.payoutsFrom, ...price } of prices) {
      const rule = { ...price, unitId, branchId, validFrom };
      const standing = this.#rules.get(placeOf(rule));
      if (this.#isRepeat(placeOf(rule)))
        this.object(mid, errorBody('listed_twice', { what: `price of ${rule.method} from ${validFrom}` }));
      else if (!stored) this.rulesOfNewBranches.push(rule);
      else if (PRICE_FIELDS.some((name) => rule[name] !== standing?.[name]))
        this.rulesOfOldBranches.push({ mid, rule });
    }
  }

  object(mid: string, problem: ErrorBody): void {
    this.problems.push({ ...problem, mid });
  }

  #addBranch({ mid, name, isHeadOffice, bankAccount, bankName, accountHolder }: PricedBranch): BranchFacts {
    if (this.#names.has(nameAsRead(name))) this.object(mid, errorBody('branch_name_taken'));
    if (isHeadOffice && this.#hasHeadOffice) this.object(mid, errorBody('head_office_taken'));
    this.#names.add(nameAsRead(name));
    this.#hasHeadOffice ||= isHeadOffice;
    const branch = {
      ...{ id: randomUUID(), unitId: this.known.unitId, mid, name, isHeadOffice, bankAccount },
      ...{ bankName: bankName ?? null, accountHolder: accountHolder ?? null },
    };
    this.newBranches.push(branch);
    return branch;
  }

  #isRepeat(key: string): boolean {
    const isRepeat = this.#listed.has(key);
    this.#listed.add(key);
    return isRepeat;
  }
}
