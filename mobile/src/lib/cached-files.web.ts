/** A browser keeps no copies for the app: what it saves is in the user's own folder. */
export async function wipeCachedFiles(): Promise<void> {}
