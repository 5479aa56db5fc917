import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { vi } from 'vitest';
import { freePort } from '../../../scripts/free-port.js';

export { freePort };

export const BIN = fileURLToPath(new URL('../../../bin/merchant-payments.js', import.meta.url));

/** `merchant-payments serve` as a process of its own, which keeps its port when it is started again. */
export class ServerProcess {
  output = '';
  port;
  #child;

  constructor(public env: Record<string, string>) {}

  get url() {
    return `http://127.0.0.1:${this.port}`;
  }

  async start() {
    this.port ??= await freePort();
    const child = spawn(process.execPath, [BIN, 'serve'], { env: { ...this.env, PORT: String(this.port) } });
    this.#child = child;
    child.stdout.on('data', (text) => (this.output += text));
    child.stderr.on('data', (text) => (this.output += text));
    const isUp = () =>
      fetch(`${this.url}/api/health`).then(
        (reply) => reply.ok,
        () => false,
      );
    await vi.waitUntil(async () => child.exitCode !== null || (await isUp()), { timeout: 120_000 });
    if (child.exitCode !== null) throw new Error(`The server did not start: ${this.output.slice(-2000)}`);
  }

  async stop(signal = 'SIGKILL') {
    if (!this.#child || this.#child.exitCode !== null || this.#child.signalCode !== null) return;
    this.#child.kill(signal);
    await once(this.#child, 'close');
  }
}
