import type { Day, PayoutMode } from '@merchant-payments/core';
import { day } from '@merchant-payments/core/api';
import { sql } from 'kysely';

// A memo reads "MP3F9A1C72B0D4 QT CN SENVIET001 TU 080127 DEN 100127": a code, then "payout of branch (or GOP, of all
// branches) … from … to …". It has only capitals, digits and spaces, which every bank keeps. The code is random, so no
// restore can make it twice, and the rest says what was paid without any id of ours.

/** The merchant ID as a memo has it. */
export const MID_IN_MEMO = sql<string>`upper(translate(branches.mid, '-_', ''))`;

/** For a row `payees` with the transfer's `id`, `branch_id`, `first_day` and `last_day`, and its row of `branches`. */
export const NEW_MEMO = sql<string>`concat_ws(' ',
  'MP' || upper(left(replace(payees.id::text, '-', ''), 12)),
  'QT', case when payees.branch_id is null then 'GOP' else 'CN' end, ${MID_IN_MEMO},
  'TU', to_char(payees.first_day, 'DDMMYY'), 'DEN', to_char(payees.last_day, 'DDMMYY'))`;

export const CODE_OF_TRANSFER = sql<string>`split_part(transfers.memo, ' ', 1)`;

const CODE = /MP[0-9A-F]{12}/;
const WHOLE_MEMO = new RegExp(`(${CODE.source})QT(CN|GOP)([A-Z0-9]{1,15}?)TU(\\d{6})DEN(\\d{6})`);

/** Banks put their own words around a memo, change its case, and break its lines anywhere. */
const squeezed = (text: string): string => text.toUpperCase().replace(/[^A-Z0-9]/g, '');

export function codeIn(text: string): string | undefined {
  return CODE.exec(squeezed(text))?.[0];
}

export interface Memo {
  text: string;
  code: string;
  mode: PayoutMode;
  mid: string;
  firstDay: Day;
  lastDay: Day;
}

export function memoIn(text: string): Memo | undefined {
  const [, code, scope, mid, first, last] = WHOLE_MEMO.exec(squeezed(text)) ?? [];
  const [firstDay, lastDay] = [first, last].map(
    (digits) => day.safeParse(digits?.replace(/(..)(..)(..)/, '20$3-$2-$1')).data,
  );
  if (!code || !mid || !firstDay || !lastDay) return undefined;
  const mode = scope === 'GOP' ? 'hq_aggregate' : 'per_branch';
  return { text: `${code} QT ${scope} ${mid} TU ${first} DEN ${last}`, code, mode, mid, firstDay, lastDay };
}
