import { refuse } from './errors';

type Refusal = 'rate_limited' | 'unavailable';

interface Limits {
  atOnce: number;
  /** For each caller. Past either, the caller is told to come back. */
  waiting: number;
  waitMs: number;
  /** For a wait that has run out, where that means something else than a full line. */
  ifLate?: Refusal;
}

/** Runs a few tasks at once. Callers with tasks waiting take turns, so one with many holds up nobody for long. */
export class Turns {
  /** In the order of their turns. */
  readonly #waiting = new Map<string, Set<(isTurn: boolean) => void>>();
  #running = 0;

  constructor(
    private readonly limits: Limits,
    private readonly refusal: Refusal,
  ) {}

  get isIdle(): boolean {
    return this.#running === 0;
  }

  async take<Result>(caller: string, task: () => Promise<Result> | Result): Promise<Result> {
    if (this.#running < this.limits.atOnce) this.#running++;
    else if (!(await this.#wait(caller))) refuse(this.limits.ifLate ?? this.refusal);
    try {
      return await task();
    } finally {
      this.#passOn();
    }
  }

  #wait(caller: string): Promise<boolean> {
    const line = this.#waiting.get(caller) ?? new Set();
    if (line.size >= this.limits.waiting) refuse(this.refusal);
    this.#waiting.set(caller, line);
    return new Promise((resolve) => {
      const leave = (isTurn: boolean): void => {
        clearTimeout(timer);
        line.delete(leave);
        if (line.size === 0) this.#waiting.delete(caller);
        resolve(isTurn);
      };
      const timer = setTimeout(() => leave(false), this.limits.waitMs);
      line.add(leave);
    });
  }

  #passOn(): void {
    const [next] = this.#waiting;
    if (!next) return void this.#running--;
    const [caller, line] = next;
    this.#waiting.delete(caller);
    this.#waiting.set(caller, line);
    const [leave] = line;
    leave?.(true);
  }
}

/** The same limits for each of any number of groups, which are remembered only while they have tasks. */
export class TurnsByGroup {
  readonly #groups = new Map<string, Turns>();

  constructor(
    private readonly limits: Limits,
    private readonly refusal: Refusal,
  ) {}

  async take<Result>(group: string, caller: string, task: () => Promise<Result>): Promise<Result> {
    const turns = this.#groups.get(group) ?? new Turns(this.limits, this.refusal);
    this.#groups.set(group, turns);
    try {
      return await turns.take(caller, task);
    } finally {
      if (turns.isIdle && this.#groups.get(group) === turns) this.#groups.delete(group);
    }
  }
}
