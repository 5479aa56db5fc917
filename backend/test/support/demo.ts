import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from './client';
import { freePort } from './server-process';

/** `merchant-payments demo`, known only by what it prints, as it is to a person. */
export class DemoProcess {
  output = '';

  constructor(public child) {
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (this.output += text));
    this.closed = once(child, 'close');
  }

  static async spawn(bin: string, cwd: string, env = {}, ...args: string[]) {
    const PORT = String(await freePort());
    return new DemoProcess(spawn(process.execPath, [bin, 'demo', ...args], { cwd, env: { PORT, ...env } }));
  }

  async until(condition: () => unknown) {
    for (; ; await sleep(20)) {
      if ((this.child.exitCode ?? this.child.signalCode) !== null)
        throw new Error(`The demo ended: ${this.output}`);
      if (condition()) return this;
    }
  }

  ready() {
    return this.until(() => this.output.includes('Ctrl+C'));
  }

  get url() {
    return /running at (\S+)/.exec(this.output)[1];
  }

  get signIns() {
    return [...this.output.matchAll(/ {2}(\S+@\S+) +(\S+)$/gm)].map(([, username, password]) => ({
      username,
      password,
    }));
  }

  async signIn(credentials = this.signIns[0]) {
    const { accessToken, user } = await new Client(() => this.url).post('/auth/login', credentials);
    return Object.assign(
      new Client(
        () => this.url,
        () => accessToken,
      ),
      { user },
    );
  }

  async stop(signal = 'SIGKILL') {
    this.child.kill(signal);
    const [code] = await this.closed;
    return code;
  }
}
