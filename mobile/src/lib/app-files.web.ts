/** Has the browser keep the app's files, for a start with no network and for a tab that outlives its build. */
export function keepAppFiles(): void {
  // Browsers have service workers only over https and on localhost, and some not in a private window.
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
}

async function reloadIfUpgraded(failedUrl: string, entryScript: string): Promise<void> {
  const [script, page] = await Promise.all([fetch(failedUrl), fetch('/')]);
  if (script.status === 404 && page.ok && !(await page.text()).includes(entryScript)) location.reload();
}

/** Where nothing kept them, an upgrade takes away the scripts that this tab has yet to load. It then takes the new build. */
export function reloadIfFilesAreGone(): void {
  const entryScript = Array.from(document.scripts).at(-1)?.getAttribute('src') ?? '';
  const onError = ({ target }: Event): void => {
    if (target instanceof HTMLScriptElement) reloadIfUpgraded(target.src, entryScript).catch(() => undefined);
  };
  addEventListener('error', onError, { capture: true });
}
