import type { Feature } from '@/lib/feature';

const API_POLICY = "default-src 'none'; frame-ancestors 'none'";

function pagePolicy(publicUrl: URL): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    // React Native for Web writes its style sheets at run time.
    "style-src 'self' 'unsafe-inline'",
    "font-src 'self'",
    // Chat images are fetched with a token, or picked from the device, and shown from memory.
    "img-src 'self' data: blob:",
    // Older Safari does not count a socket as 'self'.
    `connect-src 'self' data: blob: ${publicUrl.origin.replace(/^http/, 'ws')}`,
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Worked out once, since they go on every reply. A route may replace one for its own. */
export const securityHeaders: Feature = {
  setUp: (app, { config }) => {
    const publicUrl = new URL(config.PUBLIC_URL);
    const common = {
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
      'referrer-policy': 'no-referrer',
      'cross-origin-resource-policy': 'same-origin',
      // Over plain http, as in a demo on a LAN, browsers reject these.
      ...(publicUrl.protocol === 'https:' && {
        'strict-transport-security': 'max-age=31536000; includeSubDomains',
        'cross-origin-opener-policy': 'same-origin',
      }),
    };
    const forApi = { ...common, 'content-security-policy': API_POLICY, 'cache-control': 'no-store' };
    const forPages = {
      ...common,
      'content-security-policy': pagePolicy(publicUrl),
      'permissions-policy': 'geolocation=(), microphone=(), payment=(), usb=()',
    };
    app.addHook('onRequest', (request, reply, done) => {
      reply.headers(request.url.startsWith('/api/') ? forApi : forPages);
      done();
    });
  },
};
