import { Lane } from '@/lib/bank/lane';
import { type Context, perServer } from '@/lib/context';
import type { Job } from '@/lib/jobs/job';
import { refundQueue } from './refund-queue';
import { reversalQueue } from './reversal-queue';

// Apart, so that after an outage neither old refunds nor a flood of reversals keep a new refund waiting.
const lanesOf = perServer((context) => ({
  newRefunds: new Lane(context, refundQueue('requested', 128)),
  refundsAtBank: new Lane(context, refundQueue('processing', 64)),
  reversals: new Lane(context, reversalQueue(64)),
}));

export const bankCalls: Job = {
  name: 'bank-calls',
  pollMs: 500,
  run: async (context, { forced }) => {
    const lanes = Object.values(lanesOf(context));
    if (!forced) return void (await Promise.all(lanes.map((lane) => lane.fill())));
    // Listed before any is sent, so that a refund which changes lanes meanwhile is asked about once.
    const waiting = await Promise.all(lanes.map(async (lane) => ({ lane, ids: await lane.waitingIds() })));
    await Promise.all(waiting.map(({ lane, ids }) => lane.sendNow(ids)));
  },
};

/** Goes round the job, whose run may be one that the provider asked for and that is waiting on the bank. */
export function sendNewRefunds(context: Context): void {
  if (context.config.JOBS === 'scheduled') lanesOf(context).newRefunds.fillInBackground();
}

export async function stopBankCalls(context: Context): Promise<void> {
  await Promise.all(Object.values(lanesOf(context)).map((lane) => lane.stop()));
}
