import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@merchant-payments/core';
import type { Selectable } from 'kysely';
import type { Transporter } from 'nodemailer';
import type { Context } from '../context';
import type { Tables } from '../database/tables';
import type { Feature } from '../feature';
import { unseal } from '../secrets';
import { isBounce, securedUrl, smtpTransport } from './smtp';

type QueuedMail = Selectable<Tables['mail']>;

const POLL_MS = 1000;
/** If the server that claimed a mail dies, another takes it up after this long. */
const CLAIM_MS = 2 * MINUTE_MS;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * MINUTE_MS;

/** Sends the queue over SMTP. It is not a job, because people wait for their mail even when jobs are manual. */
export const mailDelivery: Feature = {
  setUp: (app, context) => {
    const { SMTP_URL: url, MAIL_FROM, PUBLIC_URL } = context.config;
    if (!url) return;
    const transport = smtpTransport(securedUrl(url), MAIL_FROM ?? `no-reply@${new URL(PUBLIC_URL).hostname}`);
    const stopping = new AbortController();
    let running: Promise<void> | undefined;
    app.addHook('onListen', async () => void (running = deliverUntil(stopping.signal, context, transport)));
    app.addHook('onClose', async () => {
      stopping.abort();
      await running;
    });
  },
};

async function deliverUntil(signal: AbortSignal, context: Context, transport: Transporter): Promise<void> {
  while (!signal.aborted) {
    try {
      const mail = await claimNext(context);
      if (mail) {
        await deliver(context, transport, mail);
        continue;
      }
    } catch (error) {
      context.log.error({ err: error }, 'the mail queue could not be read or written');
    }
    await sleep(POLL_MS, undefined, { signal }).catch(() => undefined);
  }
}

function claimNext({ db, clock }: Context): Promise<QueuedMail | undefined> {
  const next = db
    .selectFrom('mail')
    .select('id')
    .where('dueAt', '<=', clock.now().toISOString())
    .where('expiresAt', '>', clock.now().toISOString())
    .orderBy('dueAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('mail')
    .set((column) => ({ dueAt: clock.after(CLAIM_MS), attempts: column('attempts', '+', 1) }))
    .where('id', '=', next)
    .returningAll()
    .executeTakeFirst();
}

async function deliver(context: Context, transport: Transporter, mail: QueuedMail): Promise<void> {
  let dueAt: Date | null = null;
  let bounced = false;
  try {
    await transport.sendMail({
      to: mail.recipient,
      subject: mail.subject,
      text: unseal(context, mail.sealedText),
    });
  } catch (error) {
    bounced = isBounce(error);
    if (!bounced)
      dueAt = context.clock.after(Math.min(FIRST_RETRY_MS * 2 ** (mail.attempts - 1), LONGEST_RETRY_MS));
    context.log.warn({ err: error, mailId: mail.id, attempts: mail.attempts, bounced }, 'mail was not sent');
  }
  await context.db.updateTable('mail').set({ dueAt, bounced }).where('id', '=', mail.id).execute();
  if (bounced) context.events.emit('mailBounced', mail.recipient);
}
