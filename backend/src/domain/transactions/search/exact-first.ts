import { dayOf } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { findNewest, type Found } from '../find';
import { narrowed, type Selection } from '../selection';
import type { Match, Matches } from './matches';

type Place = Omit<Found, 'amount'>;

function placeOf({ isExact, createdAt, id }: Place): string {
  return `${Number(isExact)} ${createdAt} ${id}`;
}

/** A page of a search: the exact matches, newest first, and then the others in the same order. */
export async function findExactFirst(
  db: Db,
  { parts, wholes, figures, isExact }: Matches,
  after: Place | undefined,
  count: number,
): Promise<Found[]> {
  const findExact = async (matches: Match[], from?: Place): Promise<Found[]> => {
    const pages = matches.map(({ selection }) => findNewest(db, selection, { after: from, count, isExact }));
    return (await Promise.all(pages)).flat();
  };
  // Once one has filled the page, the next need look no further back than that.
  const findParts = async (selections: Selection[], from?: Place): Promise<Found[]> => {
    const found: Found[] = [];
    for (const { period, ...selection } of selections) {
      const last = found[count - 1];
      const days = last ? { ...period, from: dayOf(last.createdAt) } : period;
      found.push(...(await findNewest(db, { ...selection, period: days }, { after: from, count, isExact })));
    }
    return found;
  };
  const anyParts = parts.map(({ selection }) => selection);
  const onlyParts = anyParts.map((selection) => narrowed(selection, sql`not ${isExact}`));

  let found: Found[];
  if (!after) {
    found = (await Promise.all([findParts(anyParts), findExact(figures)])).flat();
    // With fewer, every part has been seen, and the wholes are among them.
    if (found.length >= count) found.push(...(await findExact(wholes)));
  } else if (after.isExact) {
    found = await findExact([...wholes, ...figures], after);
    found.push(...(await findParts(onlyParts)));
  } else {
    found = await findParts(onlyParts, after);
  }
  const byPlace = new Map(found.map((payment) => [placeOf(payment), payment]));
  return [...byPlace]
    .sort(([one], [other]) => (one < other ? 1 : -1))
    .slice(0, count)
    .map(([, payment]) => payment);
}
