import { isOutage } from './database/failures';
import { refuse } from './errors';

/** Fewer than this are not worth a statement of their own while another group is still being written. */
const ITEMS_FOR_SECOND_GROUP = 12;

interface Waiting<Item, Result> {
  items: readonly Item[];
  resolve: (results: Result[]) => void;
  reject: (error: unknown) => void;
}

interface Limits {
  /** A group stops growing at this many items. One caller's items are never split. */
  groupItems: number;
  /** Past this many waiting items, callers are told to come back. */
  waitingItems: number;
}

/** Callers that arrive while a group is being worked on share the next group, and so its statement and commit. */
export class Batcher<Item, Result> {
  readonly #waiting: Waiting<Item, Result>[] = [];
  #waitingItems = 0;
  #workers = 0;

  constructor(
    private readonly work: (items: Item[]) => Promise<Result[]>,
    private readonly limits: Limits,
    /** Called when nothing is left to do, unless the last group failed. */
    private readonly onDone?: () => void,
  ) {}

  add(items: readonly Item[]): Promise<Result[]> {
    if (this.#waitingItems >= this.limits.waitingItems) refuse('unavailable');
    this.#waitingItems += items.length;
    const results = new Promise<Result[]>((resolve, reject) =>
      this.#waiting.push({ items, resolve, reject }),
    );
    if (this.#workers < this.#workersWanted()) void this.#drain();
    return results;
  }

  async #drain(): Promise<void> {
    this.#workers++;
    let hasFailed = false;
    while (this.#waiting.length > 0 && this.#workers <= this.#workersWanted()) {
      const group = this.#take(this.limits.groupItems);
      try {
        const results = await this.work(group.flatMap(({ items }) => items));
        let start = 0;
        for (const { items, resolve } of group) resolve(results.slice(start, (start += items.length)));
        hasFailed = false;
      } catch (error) {
        // Those behind it would each wait out the same time-out in turn.
        for (const { reject } of isOutage(error) ? [...group, ...this.#take(Infinity)] : group) reject(error);
        hasFailed = true;
      }
    }
    if (--this.#workers === 0 && !hasFailed) this.onDone?.();
  }

  /** With two, one group is prepared here while the database writes the other. */
  #workersWanted(): number {
    return this.#waitingItems >= ITEMS_FOR_SECOND_GROUP ? 2 : 1;
  }

  #take(wanted: number): Waiting<Item, Result>[] {
    let callers = 0;
    let items = 0;
    for (const caller of this.#waiting) {
      if (items >= wanted) break;
      items += caller.items.length;
      callers++;
    }
    this.#waitingItems -= items;
    return this.#waiting.splice(0, callers);
  }
}
