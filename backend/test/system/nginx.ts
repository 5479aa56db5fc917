import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { vi } from 'vitest';

const SITE = readFileSync(new URL('../../../infra/nginx.conf', import.meta.url), 'utf8');

/** infra/nginx.conf as it is shipped, with only its ports and folders changed. Gives the function that stops it. */
export async function startNginx(folder: string, port: number, serverPorts: number[]) {
  const site = SITE.replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(/:400([12]) /g, (_, number) => `:${serverPorts[number - 1]} `)
    .replaceAll('/etc/merchant-payments/tls', dirname(process.env.NODE_EXTRA_CA_CERTS))
    .replaceAll('/var/log/nginx', folder);
  const buffers = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${kind};`,
  );
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; pid nginx.pid; events {} http { access_log off; ${buffers.join(' ')} ${site} }`,
  );
  // Its workers are not root.
  chmodSync(folder, 0o755);
  const nginx = spawn('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], {
    stdio: 'inherit',
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
  });
  await vi.waitFor(() => readFileSync(join(folder, 'nginx.pid')), { timeout: 60_000 });
  return async () => {
    nginx.kill();
    await once(nginx, 'close');
  };
}
