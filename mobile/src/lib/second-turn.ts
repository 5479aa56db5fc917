import { startTransition, useEffect, useState } from 'react';

/** A slow reply must not keep everything else waiting. */
const LONGEST_WAIT_MS = 2000;

/** For what can wait until the main thing is on screen: true from the frame after `isFirstDone` first is. */
export function useSecondTurn(isFirstDone: boolean): boolean {
  const [hasCome, setHasCome] = useState(false);
  useEffect(() => {
    if (hasCome) return undefined;
    const begin = (): void => startTransition(() => setHasCome(true));
    const timer = setTimeout(begin, LONGEST_WAIT_MS);
    const frame = isFirstDone ? requestAnimationFrame(begin) : undefined;
    return () => {
      clearTimeout(timer);
      if (frame !== undefined) cancelAnimationFrame(frame);
    };
  }, [hasCome, isFirstDone]);
  return hasCome;
}
