import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, vi } from 'vitest';

export const linkIn = (mail): string => /http\S+/.exec(mail.text)[0];
export const tokenIn = (mail) => new URL(linkIn(mail)).searchParams.get('token');

/** A real SMTP server on loopback. Await it at the top of a file, and give `useSandbox` its `env`. */
export async function useMailbox() {
  const mailbox = {
    env: { MAIL_FROM: 'Payments <no-reply@example.com>', SMTP_URL: '' },
    received: [],
    /** While true, every mail is turned away with a temporary error. */
    isRefusing: false,
    refusals: 0,
    /** The words of a 550 for each address that is to get one. */
    rejections: new Map<string, string>(),
    to: (address: string) => mailbox.received.filter((mail) => mail.to.text === address),
    /** Waits for the mail with that index to that address. */
    waitFor: (address: string, index = 0) =>
      vi.waitUntil(() => mailbox.to(address)[index], { timeout: 60_000 }),
  };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      const rejection = mailbox.rejections.get(address);
      if (rejection) return done(Object.assign(new Error(rejection), { responseCode: 550 }));
      if (!mailbox.isRefusing) return done();
      mailbox.refusals++;
      done(Object.assign(new Error('Try again later'), { responseCode: 451 }));
    },
    onData(stream, _session, done) {
      // A mail whose sender is killed halfway has not been received.
      simpleParser(stream).then((mail) => {
        mailbox.received.push(mail);
        done();
      }, done);
    },
  });
  // A server under test may be killed in the middle of a connection.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  mailbox.env.SMTP_URL = `smtp://127.0.0.1:${server.server.address().port}`;
  afterAll(() => new Promise((resolve) => server.close(resolve)));
  return mailbox;
}
