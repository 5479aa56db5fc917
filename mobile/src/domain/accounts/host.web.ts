import type { host as phoneHost } from './host';

// Not `scroll`, which the app also causes by itself, as when a message arrives.
const INPUT_EVENTS = ['pointerdown', 'keydown', 'input', 'wheel', 'touchmove'];

export const host: typeof phoneHost = {
  address: () => location.pathname,
  forgetAddress: () => history.replaceState(null, '', '/dashboard'),
  onInput(listener) {
    for (const name of INPUT_EVENTS) addEventListener(name, listener, { capture: true, passive: true });
  },
  onOtherTabWrite: (listener) => addEventListener('storage', (event) => listener(event.key)),
};
