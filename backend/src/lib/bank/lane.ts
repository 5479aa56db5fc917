import { setMaxListeners } from 'node:events';
import pLimit from 'p-limit';
import { Batcher } from '../batcher';
import type { Context } from '../context';

/** Up to `limit` calls whose time has come, or the named calls whatever their time. */
export type Claim = { limit: number } | { ids: string[] };

/** Calls that wait in a table until the bank has answered them. */
export interface CallQueue<Call> {
  maxParallel: number;
  waitingIds: (context: Context) => Promise<string[]>;
  /** Commits the attempt before the bank hears of it, and keeps other servers off the call meanwhile. */
  claim: (context: Context, claim: Claim) => Promise<Call[]>;
  send: (context: Context, call: Call, signal: AbortSignal) => Promise<void>;
}

/** Sends one queue's calls side by side. Each takes a place of its own, so a silent one holds up no other. */
export class Lane<Call extends { id: string }> {
  readonly #stopping = new AbortController();
  readonly #inFlight = new Set<Promise<void>>();
  #filling: Promise<void> | undefined;
  #mayHaveMore = false;

  constructor(
    private readonly context: Context,
    private readonly queue: CallQueue<Call>,
  ) {
    setMaxListeners(0, this.#stopping.signal);
  }

  /** Starts the calls that are due, as far as there is room. Does not wait for the bank. */
  fill(): Promise<void> {
    this.#mayHaveMore = true;
    if (this.#room > 0) this.#filling ??= this.#claimWhileRoom();
    return this.#filling ?? Promise.resolve();
  }

  fillInBackground(): void {
    this.fill().catch((error: unknown) => this.#report(error));
  }

  waitingIds(): Promise<string[]> {
    return this.queue.waitingIds(this.context);
  }

  /** Makes each of these calls once, due or not, and waits for them all. */
  async sendNow(ids: readonly string[]): Promise<void> {
    const { signal } = this.#stopping;
    const { context, queue } = this;
    const claims = new Batcher(
      async (group: string[]) => {
        const calls = await queue.claim(context, { ids: group });
        return group.map((id) => calls.find((call) => call.id === id));
      },
      { groupItems: queue.maxParallel, waitingItems: Infinity },
    );
    await pLimit(queue.maxParallel).map(ids, async (id) => {
      const [call] = signal.aborted ? [] : await claims.add([id]);
      if (call) await queue.send(context, call, signal);
    });
  }

  /** Hangs up on the bank. Those calls stay in their queue, and asking again is harmless. */
  async stop(): Promise<void> {
    this.#stopping.abort();
    await Promise.allSettled([this.#filling]);
    await Promise.all(this.#inFlight);
  }

  get #room(): number {
    return this.#stopping.signal.aborted ? 0 : this.queue.maxParallel - this.#inFlight.size;
  }

  async #claimWhileRoom(): Promise<void> {
    try {
      while (this.#mayHaveMore && this.#room > 0) {
        this.#mayHaveMore = false;
        const limit = this.#room;
        const calls = await this.queue.claim(this.context, { limit });
        if (calls.length === limit) this.#mayHaveMore = true;
        for (const call of calls) this.#start(call);
      }
    } finally {
      this.#filling = undefined;
    }
  }

  #start(call: Call): void {
    const sending = this.queue
      .send(this.context, call, this.#stopping.signal)
      .catch((error: unknown) => this.#report(error))
      .finally(() => {
        this.#inFlight.delete(sending);
        if (this.#mayHaveMore) this.fillInBackground();
      });
    this.#inFlight.add(sending);
  }

  #report(error: unknown): void {
    this.context.log.error({ err: error }, 'a bank call could not be recorded, and will be made again');
  }
}
