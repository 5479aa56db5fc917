import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { root } from '../../../scripts/checkout.js';
import { DemoProcess } from '../support/demo';
import { useFolder } from '../support/folder';

const folder = useFolder();
const modules = join(folder.path, 'node_modules');
const run = (cwd, ...[program, ...args]) => execFileSync(program, args, { cwd, encoding: 'utf8' }).trim();
let demo: DemoProcess;

// With PACKAGE set, such as to a git URL, that is installed instead of this checkout's tarball.
beforeAll(async () => {
  const tarball = () =>
    join(folder.path, run(root, 'npm', 'pack', '--silent', '--pack-destination', folder.path));
  folder.write('package.json', '{}');
  run(folder.path, 'npm', 'install', '--no-audit', '--no-fund', process.env.PACKAGE ?? tarball());
  demo = await DemoProcess.spawn(join(modules, '.bin/merchant-payments'), folder.path);
  await demo.ready();
}, 1_800_000);
afterAll(() => demo?.stop());

test('the install has neither the toolchain nor the source', () => {
  expect(
    readdirSync(modules).filter((name) => /^@?(?:expo|react|metro|esbuild|typescript$)/.test(name)),
  ).toEqual([]);
  expect(existsSync(join(modules, 'merchant-payments/backend/src'))).toBe(false);
});

test('it has what an operator installs and upgrades from', () => {
  for (const path of ['CHANGELOG.md', 'docs/running.md', 'infra/nginx.conf'])
    expect(existsSync(join(modules, 'merchant-payments', path)), path).toBe(true);
});

test('its demo signs in, has history, and is reached by the commands', async () => {
  const admin = await demo.signIn();
  expect((await admin.get('/transactions')).items).toHaveLength(50);
  expect(run(folder.path, 'npx', '--no-install', 'merchant-payments', 'verify')).toContain('Differences: 0');
});

test('its web app is served at any address, with compressed files that are cached for ever', async () => {
  const page = await fetch(`${demo.url}/payouts?status=held`);
  expect([page.status, page.headers.get('cache-control')]).toEqual([200, 'no-cache']);
  const [, script] = /<script src="([^"]+)"/.exec(await page.text());
  for (const encoding of ['br', 'gzip']) {
    const { headers } = await fetch(demo.url + script, { headers: { 'accept-encoding': encoding } });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-encoding': encoding,
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
    });
  }
  for (const path of [
    '/_expo/static/js/web/gone.js',
    '/api/gone',
    '/%00',
    '/a//b',
    '/assets/%00',
    '/assets/',
    '/_expo/static',
    '/index.html/x.js',
    `/${'x'.repeat(5000)}`,
  ]) {
    expect((await fetch(demo.url + path)).status, path).toBeLessThan(500);
  }
  expect((await fetch(`${demo.url}/_expo/static/js/web/gone.js`)).status).toBe(404);
  expect(demo.output).not.toMatch(/Warning|"level"/);
});
