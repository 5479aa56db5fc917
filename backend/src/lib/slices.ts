import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE = 100;

/** `map`, letting other requests have a turn between slices, so that a large batch holds none of them up. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(work(item));
    if (results.length % SLICE === 0) await nextTurn();
  }
  return results;
}
