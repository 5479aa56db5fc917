import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { firstPageOnly } from './query-client';

type Reply = PersistedClient['clientState']['queries'][number];

const MAX_REPLIES = 80;
// Browsers and Android give a stored value about 2 MB, at two bytes a character.
const MAX_CHARACTERS = 900_000;

/** The call, with its searches as a kind apart. */
function kindOf({ queryKey }: Reply): string {
  const input = queryKey.at(-1) as { query?: { q?: string } };
  return `${queryKey[0]}${input.query?.q ? ' search' : ''}`;
}

/** The latest of every kind, then the second latest of every kind, and so on: many of one kind push out only each other. */
function inTurns(replies: Reply[]): Reply[] {
  const counts = new Map<string, number>();
  return [...replies]
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .map((reply) => {
      const turn = counts.get(kindOf(reply)) ?? 0;
      counts.set(kindOf(reply), turn + 1);
      return { reply, turn };
    })
    .sort((one, other) => one.turn - other.turn)
    .map(({ reply }) => reply);
}

function asStored(reply: Reply): Reply {
  const data = firstPageOnly(reply.state.data);
  const settled = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true } as const;
  return { ...reply, state: { ...reply.state, ...settled, data }, promise: undefined };
}

/** As many replies as the device's store has room for, with the first page of each list. */
export function serialize(client: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const queries = inTurns(client.clientState.queries)
    .slice(0, MAX_REPLIES)
    .map(asStored)
    .filter((reply) => {
      const { length } = JSON.stringify(reply);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
