import type { Topic } from '@merchant-payments/core/api';
import type { Context } from '@/lib/context';
import { hubOf } from '@/lib/sockets/hub';
import { roomsSeeing } from '@/lib/sockets/rooms';

const QUIET_MS = 1000;

/**
 * Tells the apps what has changed. The first change of a unit's topic goes out at once; those of the next second
 * go out together at its end, so a socket hears of a topic once a second however many payments arrive.
 */
export function relayChanges(context: Context): void {
  const waitingBranches = new Map<string, Set<string | null>>();

  const announce = (topic: Topic, unitId: string, branchIds: (string | null)[]): void => {
    const key = `${topic} ${unitId}`;
    if (branchIds.length === 0) return void waitingBranches.delete(key);
    const rooms = branchIds.flatMap((branchId) => roomsSeeing(unitId, branchId));
    void hubOf(context).send(rooms, 'changed', { topic });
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
