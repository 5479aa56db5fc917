import { createContext, use } from 'react';

export const ScreenActiveContext = createContext(true);

/** False in a screen that stays mounted behind the one on show. It then neither polls nor takes keys. */
export function useScreenActive(): boolean {
  return use(ScreenActiveContext);
}
