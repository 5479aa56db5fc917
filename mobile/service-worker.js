/* global BUILD_FILES, PAGE_REVISION */
// Keeps the web app itself on the device. It never touches a call: replies are kept by the app, for each user.
import { clientsClaim } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { matchPrecache, precache } from 'workbox-precaching';
import { warmStrategyCache } from 'workbox-recipes';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly } from 'workbox-strategies';

const PAGE = '/index.html';
const PAGE_WAIT_SECONDS = 3;
/** A tab runs the build that it was opened with, whose files an upgraded server no longer has. */
const BUILDS_KEPT = 4;

/** An error page, as from a proxy whose server is down, is no answer. */
const onlySuccess = {
  async fetchDidSucceed({ response }) {
    if (response.status >= 400) throw new Error(`${response.url} answered ${response.status}`);
    return response;
  },
};

// A file's name holds a hash of its content, so a kept one is never out of date.
const files = new CacheFirst({
  cacheName: 'files',
  plugins: [onlySuccess, new ExpirationPlugin({ maxEntries: BUILDS_KEPT * BUILD_FILES.length })],
});
warmStrategyCache({ urls: BUILD_FILES, strategy: files });
registerRoute(({ url }) => /^\/(?:_expo|assets)\//.test(url.pathname), files);

// The server's page comes first, so that a reload brings an upgrade. The kept one is the page of the kept files.
precache([{ url: PAGE, revision: PAGE_REVISION }]);
const page = new NetworkOnly({
  networkTimeoutSeconds: PAGE_WAIT_SECONDS,
  plugins: [onlySuccess, { handlerDidError: () => matchPrecache(PAGE) }],
});
// The guide is a page of its own, for which the app's must not stand in.
registerRoute(new NavigationRoute(page, { denylist: [/^\/api\//, /^\/huong-dan\.html/] }));

self.skipWaiting();
clientsClaim();
