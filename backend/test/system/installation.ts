import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { PostgresCluster } from '../../../scripts/postgres.js';
import { ScriptedBank } from '../support/bank';
import { Client } from '../support/client';
import { useMailbox } from '../support/mailbox';
import { Sandbox } from '../support/sandbox';
import { ServerProcess } from '../support/server-process';

/** Servers set up as for real money, with scheduled jobs, on a PostgreSQL, a bank and a mail server of their own. */
export class Installation extends Sandbox {
  cluster: PostgresCluster;

  constructor(
    env,
    public bank,
    public mailbox,
  ) {
    super({ SANDBOX: '', JOBS: '', ...mailbox.env, ...env });
  }

  async start() {
    this.cluster = await PostgresCluster.create({ fsync: 'on' });
    Object.assign(this.env, await this.bank.start(), {
      DATABASE_URL: await this.cluster.createDatabase('real'),
    });
    await super.start();
  }

  async stop() {
    await Promise.all(this.servers.map((server) => server.stop()));
    await this.cluster.remove();
    this.bank.stop();
    await super.stop();
  }

  /** One more server, with these settings changed, until the test ends. */
  async serve(env = {}, launcher: string[] = []) {
    const server = Object.assign(new ServerProcess({ ...this.env, ...env }), { launcher });
    onTestFinished(() => server.stop());
    await server.start();
    return server;
  }

  /** The same person or key, at another address. */
  at({ url }, client: Client) {
    return new Client(() => url, client.token);
  }
}

export async function useInstallation(env = {}, bank = new ScriptedBank()) {
  const installation = new Installation(env, bank, await useMailbox());
  beforeAll(() => installation.start());
  afterAll(() => installation.stop());
  return installation;
}
