/** A page cannot keep itself out of a browser's or a phone's previews. */
export function useHiddenInAppSwitcher(): void {}
