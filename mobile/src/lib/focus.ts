import { Platform, type View } from 'react-native';

/** Moves a browser's keyboard focus without scrolling. Phones leave focus to their screen readers. */
export function moveFocusTo(view: View | null): void {
  if (Platform.OS === 'web') (view as HTMLElement | null)?.focus({ preventScroll: true });
}

/** For a view that has just replaced or covered the one with the focus, which would otherwise be left nowhere. */
export function rescueFocus(view: View | null): void {
  if (Platform.OS !== 'web') return;
  const focused = document.activeElement;
  if (!focused || focused === document.body || focused.closest('[aria-hidden="true"]')) moveFocusTo(view);
}

export function focusIsOn(testID: string): boolean {
  return Platform.OS === 'web' && document.activeElement?.getAttribute('data-testid') === testID;
}
