import { useSession } from '@/lib/session';
import type { host as phoneHost } from './host';

// Not `scroll`, which the app also causes by itself, as when a message arrives.
const INPUT_EVENTS = ['pointerdown', 'keydown', 'input', 'wheel', 'touchmove'];

const signedInId = (): string | undefined => useSession.getState().user?.id;
const ownerId = (): string | undefined => (history.state as { ownerId?: string } | null)?.ownerId;

function forgetAddress(): void {
  history.replaceState(null, '', '/dashboard');
}

function claimAddress(userId: string | undefined): void {
  if (userId && ownerId() && ownerId() !== userId) forgetAddress();
}

// A tab's history outlives a session and a reload, and its addresses hold searches. So each entry says whose it is.
for (const name of ['pushState', 'replaceState'] as const) {
  const write = history[name].bind(history);
  history[name] = (state: object | null, ...rest) =>
    write({ ...state, ownerId: signedInId() ?? ownerId() }, ...rest);
}
// Added before the navigator's listener, which then reads the address that is left.
addEventListener('popstate', () => claimAddress(signedInId()));

export const host: typeof phoneHost = {
  address: () => location.pathname,
  forgetAddress,
  claimAddress,
  onInput(listener) {
    for (const name of INPUT_EVENTS) addEventListener(name, listener, { capture: true, passive: true });
  },
  onOtherTabWrite: (listener) => addEventListener('storage', (event) => listener(event.key)),
};
