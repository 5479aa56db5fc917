/** A phone has all the app's files already. */
export function keepAppFiles(): void {}

export function reloadIfFilesAreGone(): void {}
