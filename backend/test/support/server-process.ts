import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { freePort } from '../../../scripts/free-port.js';

export { freePort };

export const BIN = fileURLToPath(new URL('../../../bin/merchant-payments.js', import.meta.url));

const EMBEDDED_OPTIONS = [
  `--import=${new URL('sql-door.js', import.meta.url)}`,
  // Optimising the database's code takes more CPU than a test's short life gives back. The benchmark runs it as users do.
  ...(process.env.VITEST ? ['--liftoff-only'] : []),
];

/** `merchant-payments serve` as a process of its own, which keeps its port when it is started again. */
export class ServerProcess {
  output = '';
  bin = BIN;
  /** A command that sets the scene, and then becomes the server. */
  launcher: string[] = [];
  port;
  #child;

  /** With `logTo`, an open file, the log goes there instead of into `output`. */
  constructor(
    public env: Record<string, string>,
    public logTo: number | 'pipe' = 'pipe',
  ) {}

  get pid() {
    return this.#child.pid;
  }

  get url() {
    return `http://127.0.0.1:${this.port}`;
  }

  async start() {
    this.port ??= await freePort();
    const isEmbedded = !this.env.DATABASE_URL;
    const node = [process.execPath, ...(isEmbedded ? EMBEDDED_OPTIONS : [])];
    const [program, ...args] = [...this.launcher, ...node, this.bin, 'serve'];
    const child = spawn(program, args, {
      env: { ...this.env, PORT: String(this.port) },
      stdio: ['ignore', this.logTo, 'pipe', ...(isEmbedded ? ['ipc'] : [])],
      serialization: 'advanced',
    });
    this.#child = child;
    child.stdout?.on('data', (text) => (this.output += text));
    child.stderr.on('data', (text) => (this.output += text));
    const isUp = () =>
      fetch(`${this.url}/api/health`).then(
        (reply) => reply.ok,
        () => false,
      );
    while (child.exitCode === null && child.signalCode === null && !(await isUp())) await sleep(50);
    if (child.exitCode !== null) throw new Error(`The server did not start: ${this.output.slice(-2000)}`);
  }

  /** The rows of a statement on its embedded database. */
  async queryEmbedded(text: string, values?: unknown[]) {
    const id = randomUUID();
    this.#child.send({ id, text, values });
    for await (const [reply] of on(this.#child, 'message')) {
      if (reply.id !== id) continue;
      if (reply.failure) throw Object.assign(new Error(), reply.failure);
      return reply.rows;
    }
  }

  async stop(signal = 'SIGKILL') {
    if (!this.#child || this.#child.exitCode !== null || this.#child.signalCode !== null) return;
    this.#child.kill(signal);
    await once(this.#child, 'close');
  }
}
