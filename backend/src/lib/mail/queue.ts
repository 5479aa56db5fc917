import { v7 as uuid } from 'uuid';
import type { Context } from '../context';
import type { Db } from '../database/connect';
import { seal } from '../secrets';

export interface Mail {
  subject: string;
  text: string;
  /** Delivery is given up after this long. */
  usefulForMs: number;
}

export function paragraphs(...texts: string[]): string {
  return `${texts.join('\n\n')}\n`;
}

/** Call it in the transaction of the change that the mail tells of: then both happen, or neither. */
export async function queueMail(context: Context, db: Db, recipient: string, mail: Mail): Promise<void> {
  const now = context.clock.now();
  await db
    .insertInto('mail')
    .values({
      id: uuid(),
      recipient,
      subject: mail.subject,
      sealedText: seal(context, mail.text),
      dueAt: context.config.SMTP_URL ? now : null,
      createdAt: now,
      expiresAt: context.clock.after(mail.usefulForMs),
    })
    .execute();
}
