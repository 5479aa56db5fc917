import type { Page } from 'playwright-core';

/** A slow line: matching requests wait until they are released. */
export async function holdBack(page: Page, url: string | RegExp) {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.fallback()));
  return { release };
}

/** A network that passes requests but no socket, from the page's next load on. */
export function cutSocket(page: Page) {
  return page.routeWebSocket(/socket\.io/, (socket) => socket.close());
}

/** Waits until the device has stored a reply that holds this text. */
export function stored(page: Page, words: string) {
  return page.waitForFunction(
    (part) => Object.values(localStorage).some((value) => value.includes(part)),
    words,
  );
}

/** The next matching request reaches the server, and its reply never comes back. */
export function loseReply(page: Page, url: string | RegExp) {
  return page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
