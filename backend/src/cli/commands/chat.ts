import { Option } from '@commander-js/extra-typings';
import { vietnamTime } from '@merchant-payments/core';
import type { ChatMessage, ThreadAddress } from '@merchant-payments/core/api';
import { OperatorError } from '@/lib/config';
import { action, group, listing, readList, showList, tabulating } from '../options';
import { figure, printResult } from '../output';
import { branchOf, connect, midsOf, noSuchUnit } from '../provider';

const byUnit = () => new Option('--unit <id>', 'the head office’s thread of this unit').conflicts('mid');
const byMid = () => new Option('--mid <mid>', 'the thread of this branch');

async function threadOf({ unit, mid }: { unit?: string; mid?: string }): Promise<ThreadAddress> {
  if (unit) return { unitId: unit, branchId: null };
  if (!mid) throw new OperatorError('Name the thread with --unit or --mid.');
  const { unitId, id } = await branchOf(connect(), mid);
  return { unitId, branchId: id };
}

function messageText({ sentAt, senderName, body, transaction, attachmentUrl }: ChatMessage): string {
  const payment =
    transaction &&
    `[payment ${transaction.gatewayRef}, order ${transaction.orderId}, ${figure(transaction.amount)}]`;
  const lines = [body, payment, attachmentUrl && `[file ${attachmentUrl}]`].filter(Boolean).join('\n');
  // Indented, so that no message can pass for another's heading.
  return `${vietnamTime(sentAt)}  ${senderName ?? 'Provider'}\n${lines.replace(/^/gm, '    ')}`;
}

const threads = tabulating('list threads, the most recently written in first', 'threads').action(
  async (options) => {
    const mids = await midsOf(connect(), {});
    await showList(
      options,
      'GET /provider/chat/threads',
      { query: {} },
      {
        last_message: (thread) => vietnamTime(thread.lastMessageAt),
        unread: (thread) => thread.unread,
        unit: (thread) => thread.unitName,
        branch: (thread) => thread.branchName,
        thread: ({ unitId, branchId }) => (branchId ? `--mid ${mids.get(branchId)}` : `--unit ${unitId}`),
      },
    );
  },
);

const read = listing('print a thread, and mark it read', 'read')
  .addOption(byUnit())
  .addOption(byMid())
  .action(async (options) => {
    const thread = await threadOf(options);
    const messages = await readList(options, 'GET /provider/chat/messages', { query: thread }).catch(
      noSuchUnit(thread.unitId),
    );
    printResult(
      options,
      messages,
      messages.toReversed().map(messageText).join('\n') || 'The thread is empty.',
    );
    const [newest] = messages;
    if (newest)
      await connect().call('POST /provider/chat/read', { body: { ...thread, position: newest.position } });
  });

const answer = action('answer', 'write in a thread')
  .argument('<text>', 'the message')
  .addOption(byUnit())
  .addOption(byMid())
  .action(async (text, options) => {
    const body = { ...(await threadOf(options)), body: text };
    printResult(
      options,
      await connect().call('POST /provider/chat/messages', { body }).catch(noSuchUnit(body.unitId)),
      'Sent.',
    );
  });

export const chat = group('chat', 'read and answer merchants’ messages', threads, read, answer);
