import { z } from 'zod';
import { MAX_NAME_CHARACTERS } from '../accounts';
import { type Day, dayStart, MAX_PERIOD_DAYS, periodProblem } from '../days';
import { MAX_SEARCH_LENGTH } from '../payments';

export const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export const id = z.guid('must be a whole id, which has 36 characters').toLowerCase();
export const idParams = z.object({ id });
export const money = z.int();
export const count = z.int().min(0);
export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

// Years are bounded so that every day and instant fits the database and compares as text.
const OUT_OF_RANGE = 'must be in the years 1970 to 2999';
const END_MS = dayStart('3000-01-01').getTime();
export const day = z.iso
  .date('must be a day such as 2027-03-01')
  .refine((text) => text >= '1970' && text < '3000', OUT_OF_RANGE);
// By the instant, since a zone can move it out of the year that is written.
export const time = z.iso
  .datetime({ offset: true, error: 'must be an ISO 8601 time with a zone' })
  .refine((text) => {
    const instantMs = Date.parse(text);
    return instantMs >= 0 && instantMs < END_MS;
  }, OUT_OF_RANGE);

/** Also as other systems write it: without seconds, or with a zone such as +0700. */
export const foreignTime = z.union(
  [
    time,
    z
      .string()
      .transform((text) =>
        text.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
      )
      .pipe(time),
  ],
  'must be an ISO 8601 time with a zone, in the years 1970 to 2999',
);

/** One line of text, kept exactly as sent. Half a surrogate pair is refused because it cannot be stored. */
export function exactText(min: number, max: number): z.ZodString {
  return withinLimits(z.string(), min, max).regex(
    /^[^\p{Cc}\p{Cs}]*$/u,
    'must not contain control characters',
  );
}

/** Text that a person typed: trimmed before it is counted, with line breaks allowed. */
export function typedText(min: number, max: number): z.ZodString {
  return withinLimits(z.string().trim(), min, max).regex(
    /^(?:[^\p{Cc}\p{Cs}]|[\t\r\n])*$/u,
    'must not contain control characters',
  );
}

function withinLimits(text: z.ZodString, min: number, max: number): z.ZodString {
  const message = `must be ${min} to ${max} characters`;
  return text.min(min, message).max(max, message);
}

export const name = z.string().trim().pipe(exactText(1, MAX_NAME_CHARACTERS));
/** Why the provider moves money, as the merchant will read it. */
export const providerReason = typedText(1, 500);
export const bankReference = z.string().trim().pipe(exactText(1, 100));
export const searchText = z.string().trim().pipe(exactText(0, MAX_SEARCH_LENGTH)).optional();
export const email = z.string().trim().toLowerCase().pipe(z.email().max(254));
export const idempotencyHeader = z.looseObject({ 'idempotency-key': exactText(1, 200) });

/** `all` (all that the user may see) or a branch id. */
export const scope = z.union([z.literal('all'), id], 'must be "all" or a branch id').default('all');

/** Spread into a query, together with `.check(validPeriod)`. */
export const period = { from: day, to: day };
export const optionalPeriod = { from: day.optional(), to: day.optional() };

export const validPeriod = z.superRefine<{ from?: Day; to?: Day }>(({ from, to }, context) => {
  const problem = from && to && periodProblem({ from, to });
  if (!problem) return;
  const message = problem === 'reversed' ? 'is before "from"' : `a period is at most ${MAX_PERIOD_DAYS} days`;
  context.addIssue({ code: 'custom', path: ['to'], message });
});

/** Spread into the query of a list. */
export const paging = {
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
};

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A query's true or false. */
export const flag = z.stringbool();

/** A query field that may be repeated. */
export function repeated<Item extends z.ZodType>(item: Item) {
  return z.preprocess((given: string | string[]) => [given].flat(), z.array(item).max(50));
}
