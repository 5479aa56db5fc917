import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { findNewest, type Found } from '../find';
import { narrowed } from '../selection';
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
  const find = async (matches: Pick<Match, 'selection'>[], from?: Place): Promise<Found[]> => {
    const pages = matches.map(({ selection }) => findNewest(db, selection, { after: from, count, isExact }));
    return (await Promise.all(pages)).flat();
  };
  const onlyParts = parts.map(({ selection }) => ({ selection: narrowed(selection, sql`not ${isExact}`) }));

  let found: Found[];
  if (!after) {
    found = await find([...parts, ...figures]);
    // With fewer, every part has been seen, and the wholes are among them.
    if (found.length >= count) found.push(...(await find(wholes)));
  } else if (after.isExact) {
    found = await find([...wholes, ...figures], after);
    found.push(...(await find(onlyParts)));
  } else {
    found = await find(onlyParts, after);
  }
  const byPlace = new Map(found.map((payment) => [placeOf(payment), payment]));
  return [...byPlace]
    .sort(([one], [other]) => (one < other ? 1 : -1))
    .slice(0, count)
    .map(([, payment]) => payment);
}
