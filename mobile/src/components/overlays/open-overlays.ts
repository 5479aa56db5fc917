import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

/** The sheets and panels that are open, the topmost last. */
export const useOpenOverlays = create<string[]>(() => []);

/** Counts the caller among them for as long as it is mounted, and says whether it is the topmost. */
export function useIsTopOverlay(): boolean {
  const id = useId();
  useLayoutEffect(() => {
    useOpenOverlays.setState((ids) => [...ids, id], true);
    return () => useOpenOverlays.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return useOpenOverlays((ids) => ids.at(-1) === id);
}
