import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll } from 'vitest';
import { PostgresCluster } from '../../../scripts/postgres.js';
import { ScriptedBank } from '../support/bank';
import { Client } from '../support/client';
import { Sandbox } from '../support/sandbox';

/** Servers set up as for real money, with scheduled jobs, on a PostgreSQL, a bank and a mail server of their own. */
export class Installation extends Sandbox {
  cluster: PostgresCluster;
  refusesMail = false;
  #mailServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    onRcptTo: (_address, _session, done) => done(this.refusesMail ? new Error('Mailbox full') : undefined),
    onData: (message, _session, done) => message.on('end', done).resume(),
  });

  constructor(
    env,
    public bank,
  ) {
    super({ SANDBOX: '', JOBS: '', MAIL_FROM: 'no-reply@example.com', ...env });
  }

  async start() {
    this.cluster = await PostgresCluster.create({ fsync: 'on' });
    // A server that is killed drops its connection.
    this.#mailServer.on('error', () => undefined);
    await once(this.#mailServer.listen(0, '127.0.0.1'), 'listening');
    Object.assign(this.env, await this.bank.start(), {
      DATABASE_URL: await this.cluster.createDatabase('real'),
      SMTP_URL: `smtp://127.0.0.1:${this.#mailServer.server.address().port}`,
    });
    await super.start();
  }

  async stop() {
    await Promise.all(this.servers.map((server) => server.stop()));
    await this.cluster.remove();
    this.bank.stop();
    this.#mailServer.close();
    await super.stop();
  }

  /** The same person or key, at another address. */
  at({ url }, client: Client) {
    return new Client(() => url, client.token);
  }
}

export function useInstallation(env = {}, bank = new ScriptedBank()) {
  const installation = new Installation(env, bank);
  beforeAll(() => installation.start());
  afterAll(() => installation.stop());
  return installation;
}
