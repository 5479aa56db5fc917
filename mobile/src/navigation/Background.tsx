import type { ComponentType, ReactNode } from 'react';

/** What runs for as long as someone is signed in, whichever screen shows. One line for each. */
const WATCHERS: ComponentType[] = [
  // accounts

  // chat

  // reconciliation

  // refunds
];

export function Background(): ReactNode {
  return WATCHERS.map((Watcher, index) => <Watcher key={index} />);
}
