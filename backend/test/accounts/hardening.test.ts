import { errorBody } from '@merchant-payments/core';
import { describe, expect, test } from 'vitest';
import { readConfig } from '@/lib/config';
import { Refusal } from '@/lib/errors';
import { createApp } from '@/lib/http/app';
import { createRouter } from '@/lib/http/router';
import { createLog, loggedError } from '@/lib/log';
import { rateLimits } from '@/server/rate-limits';
import { securityHeaders } from '@/server/security-headers';
import { inParallel } from './helpers';

/** The HTTP layer of a server that is not a sandbox, which with its database would need PostgreSQL. */
async function frontOf(settings = {}) {
  const config = readConfig({ LOG_LEVEL: 'silent', ...settings });
  const context = { config, log: createLog(config) };
  const app = createApp(context);
  const route = createRouter(app, context, undefined);
  for (const feature of [securityHeaders, rateLimits]) await feature.setUp(app, context);
  route('POST /auth/login', () => Promise.reject(new Refusal(errorBody('wrong_credentials'))));
  app.get('/dashboard', () => 'page');
  return app;
}

const logIn = (app, remoteAddress, forwardedFor = '') =>
  app.inject({
    method: 'POST',
    url: '/api/auth/login',
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor },
    body: { username: 'user@example.com', password: 'any' },
  });
const limited = (replies) => replies.filter((reply) => reply.statusCode === 429);

describe('rate limits', () => {
  test('an address gets 120 sign-ins a minute, whatever it claims to forward, and others are not affected', async () => {
    const app = await frontOf();
    const [refused, ...more] = limited(
      await inParallel(121, (index) => logIn(app, '203.0.113.7', `198.51.100.${index}`)),
    );
    expect(more).toEqual([]);
    expect(refused.json().error.code).toBe('rate_limited');
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    expect((await logIn(app, '203.0.113.8')).statusCode).toBe(401);
  });

  test('behind a trusted proxy, the address is the one that the proxy saw', async () => {
    const app = await frontOf({ TRUST_PROXY: 'loopback, 10.0.0.0/24' });
    const replies = await inParallel(121, (index) =>
      logIn(app, '10.0.0.2', `198.51.100.${index}, 203.0.113.7`),
    );
    expect(limited(replies)).toHaveLength(1);
    expect((await logIn(app, '10.0.0.2', '203.0.113.8')).statusCode).toBe(401);
  });

  test('a sandbox has none', async () => {
    const app = await frontOf({ SANDBOX: '1' });
    expect(limited(await inParallel(130, () => logIn(app, '203.0.113.7')))).toEqual([]);
  });

  test('TRUST_PROXY cannot be "everyone"', () => {
    expect(() => readConfig({ TRUST_PROXY: 'true' })).toThrow(/TRUST_PROXY.*CIDR/);
  });
});

describe('headers', () => {
  test('a page runs only its own scripts, and no reply of the API is stored', async () => {
    const app = await frontOf({ PUBLIC_URL: 'https://pay.example.com' });
    const [page, call] = [await app.inject('/dashboard'), await logIn(app, '203.0.113.7')];
    expect(page.headers['content-security-policy'].split('; ')).toEqual(
      expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"]),
    );
    expect(call.headers['cache-control']).toBe('no-store');
    for (const { headers } of [page, call]) {
      expect(headers).toMatchObject({
        'x-content-type-options': 'nosniff',
        'referrer-policy': 'no-referrer',
        'strict-transport-security': expect.stringContaining('max-age'),
      });
    }
  });

  test('over plain http, nothing sends the browser to https', async () => {
    const { headers } = await (
      await frontOf({ PUBLIC_URL: 'http://192.168.1.20:4000' })
    ).inject('/dashboard');
    expect(JSON.stringify(headers)).not.toMatch(/strict-transport|upgrade-insecure/);
  });
});

describe('a logged error', () => {
  const failure = (message, fields = {}) => Object.assign(new Error(message), fields);

  test.each([
    ['a row', failure('null value', { code: '23502', detail: 'Failing row contains (hunter2)' }), 'hunter2'],
    ['a value', failure('invalid input syntax for type uuid: "hunter2"', { code: '22P02' }), 'hunter2'],
    ['a request', failure('timed out', { config: { headers: { authorization: 'hunter2' } } }), 'hunter2'],
    ['a key', failure('refused Bearer hunter2'), 'hunter2'],
    ['a link', failure('GET /reset-password?token=hunter2 failed'), 'hunter2'],
    [
      'a URL’s password',
      failure('outer', { cause: failure('postgres://app:hunter2@db/payments') }),
      'hunter2',
    ],
    ['a card number', failure('bad card 9704366812345678'), '68123456'],
    ['a spaced card number', 'bad card 9704 3668 1234 5678.', '3668 1234'],
  ])('leaves out %s', (_, error, secret) => {
    expect(JSON.stringify(loggedError(error))).not.toContain(secret);
  });

  test('keeps what is needed to find the fault', () => {
    const message = 'no ledger for 01890000-1111-7222-8333-444455556666';
    expect(loggedError(failure(message, { code: '23503', constraint: 'branch_unit' }))).toMatchObject({
      message,
      code: '23503',
      constraint: 'branch_unit',
      stack: expect.stringContaining('hardening.test.ts'),
    });
  });
});
