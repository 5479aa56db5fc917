import { useSyncExternalStore } from 'react';

const mouse = matchMedia('(hover: hover) and (pointer: fine)');

function watch(onChange: () => void): () => void {
  mouse.addEventListener('change', onChange);
  return () => mouse.removeEventListener('change', onChange);
}

/** Whether the device's main pointer is a mouse or trackpad. That changes when a keyboard cover comes off. */
export function useMouse(): boolean {
  return useSyncExternalStore(watch, () => mouse.matches);
}
