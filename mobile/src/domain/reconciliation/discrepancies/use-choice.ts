import { MAX_CASES_AT_ONCE } from '@merchant-payments/core';
import type { Discrepancy } from '@merchant-payments/core/api';
import { useState } from 'react';

export interface Choice {
  isChoosing: boolean;
  /** What is at stake in each, by its id. */
  chosen: ReadonlyMap<string, number>;
  begin(): void;
  end(): void;
  toggle(discrepancy: Discrepancy): void;
  replace(discrepancies: Discrepancy[]): void;
}

const NONE = new Map<string, number>();

/** Several rows of the list. Other filters end the choice, so that nothing out of sight stays chosen. */
export function useChoice(filtersKey: string): Choice {
  const [choice, setChoice] = useState<{ filtersKey: string; chosen: Map<string, number> }>();
  if (choice && choice.filtersKey !== filtersKey) setChoice(undefined);
  const chosen = choice?.chosen ?? NONE;
  return {
    isChoosing: choice !== undefined,
    chosen,
    begin: () => setChoice({ filtersKey, chosen: NONE }),
    end: () => setChoice(undefined),
    toggle: ({ id, amountAtStake }) => {
      const next = new Map(chosen);
      if (!next.delete(id) && next.size < MAX_CASES_AT_ONCE) next.set(id, amountAtStake);
      setChoice({ filtersKey, chosen: next });
    },
    replace: (discrepancies) => {
      const all = discrepancies
        .slice(0, MAX_CASES_AT_ONCE)
        .map(({ id, amountAtStake }) => [id, amountAtStake] as const);
      setChoice((latest) =>
        latest && latest.filtersKey === filtersKey ? { filtersKey, chosen: new Map(all) } : latest,
      );
    },
  };
}
