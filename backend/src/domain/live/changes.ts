import { setTimeout as pause } from 'node:timers/promises';
import type { Topic } from '@merchant-payments/core/api';
import type { Context } from '@/lib/context';
import { hubOf } from '@/lib/sockets/hub';
import { roomsSeeing } from '@/lib/sockets/rooms';

const QUIET_MS = 1000;
/** As many as fit one notification to the other servers. */
const ROOMS_AT_A_TIME = 150;
const BETWEEN_SENDS_MS = 25;

/**
 * A job may change thousands of units in one go. Their rooms share events, which leave one after another, so that
 * neither the events nor the apps' reloads take the database from intake.
 */
function pacedSender(context: Context): (topic: Topic, rooms: string[]) => void {
  const backlogs = new Map<Topic, string[]>();
  const drain = async (topic: Topic, backlog: string[]): Promise<void> => {
    try {
      while (backlog.length > 0) {
        await hubOf(context).send(backlog.splice(0, ROOMS_AT_A_TIME), 'changed', { topic });
        await pause(BETWEEN_SENDS_MS, undefined, { ref: false });
      }
    } finally {
      backlogs.delete(topic);
    }
  };
  return (topic, rooms) => {
    const backlog = backlogs.get(topic);
    if (backlog) return void backlog.push(...rooms);
    backlogs.set(topic, rooms);
    void drain(topic, rooms);
  };
}

/**
 * Tells the apps what has changed. The first change of a unit's topic goes out at once; those of the next second
 * go out together at its end, so a socket hears of a topic once a second however many payments arrive.
 */
export function relayChanges(context: Context): void {
  const send = pacedSender(context);
  const waitingBranches = new Map<string, Set<string | null>>();

  const announce = (topic: Topic, unitId: string, branchIds: (string | null)[]): void => {
    const key = `${topic} ${unitId}`;
    if (branchIds.length === 0) return void waitingBranches.delete(key);
    const rooms = branchIds.flatMap((branchId) => roomsSeeing(unitId, branchId));
    send(topic, rooms);
    const waiting = new Set<string | null>();
    waitingBranches.set(key, waiting);
    setTimeout(() => announce(topic, unitId, [...waiting]), QUIET_MS).unref();
  };

  context.events.on('changed', ({ topic, unitId, branchId }) => {
    const waiting = waitingBranches.get(`${topic} ${unitId}`);
    if (waiting) waiting.add(branchId);
    else announce(topic, unitId, [branchId]);
  });

  context.events.on('refundSettled', (refund) => {
    void hubOf(context).send(roomsSeeing(refund.unitId, refund.branchId), 'refund:settled', refund);
  });
}
