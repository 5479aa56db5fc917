export type Shortcuts = Partial<Record<'ArrowUp' | 'ArrowDown' | 'Escape' | '/', () => void>>;

/** Keys that act on the screen on show. Only browsers report them: see the web twin. */
export function useShortcuts(_shortcuts: Shortcuts): void {}
