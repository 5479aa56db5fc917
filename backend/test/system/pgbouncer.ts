import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { queryOnce } from '../support/sandbox';
import { freePort } from '../support/server-process';

/** A PgBouncer with its default settings, apart from these, until the test ends. Gives the database's address through it. */
export async function startPgBouncer(folder: string, databaseUrl: string, settings: Record<string, unknown>) {
  const url = new URL(databaseUrl);
  const port = await freePort();
  const all = {
    listen_addr: '127.0.0.1',
    listen_port: port,
    unix_socket_dir: '',
    auth_type: 'any',
    ...settings,
  };
  const file = join(folder, `pgbouncer-${port}.ini`);
  const lines = Object.entries(all).map(([name, value]) => `${name} = ${value}`);
  writeFileSync(
    file,
    ['[databases]', `* = host=127.0.0.1 port=${url.port} user=postgres`, '[pgbouncer]', ...lines].join('\n'),
  );
  // It refuses to run as root.
  chmodSync(folder, 0o755);
  const pooler = spawn('pgbouncer', ['--quiet', ...(process.getuid() === 0 ? ['--user=nobody'] : []), file], {
    stdio: 'inherit',
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
  });
  onTestFinished(async () => {
    pooler.kill();
    await once(pooler, 'close');
  });
  url.port = port;
  await vi.waitFor(() => queryOnce(url.href, 'select'), { timeout: 60_000 });
  return url.href;
}
