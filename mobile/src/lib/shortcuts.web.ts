import { useEffect, useEffectEvent } from 'react';
import { useScreenActive } from './screen-activity';
import type { Shortcuts } from './shortcuts';

/** A dialog takes every key, and a field takes those that it can use. Arrows lead from a search into its results. */
function isTaken({ key, target, altKey, ctrlKey, metaKey, isComposing }: KeyboardEvent): boolean {
  if (altKey || ctrlKey || metaKey || isComposing || document.querySelector('[aria-modal="true"]'))
    return true;
  if (!(target instanceof Element)) return false;
  // In a detail they scroll it. Moving on to another row would lose a half-typed form.
  if (key.startsWith('Arrow') && target.closest('[role="region"]')) return true;
  const field = target.closest('input, textarea');
  return field !== null && (key === '/' || field.getAttribute('role') !== 'searchbox');
}

export function useShortcuts(shortcuts: Shortcuts): void {
  const active = useScreenActive();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const act = shortcuts[event.key as keyof Shortcuts];
    if (!act || isTaken(event)) return;
    event.preventDefault();
    act();
  });
  useEffect(() => {
    if (!active) return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    // Text inputs stop their key events from bubbling.
    document.addEventListener('keydown', listener, { capture: true });
    return () => document.removeEventListener('keydown', listener, { capture: true });
  }, [active]);
}
