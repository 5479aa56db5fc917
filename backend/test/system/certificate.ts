import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A certificate for nginx. It is made before the tests start, because Node.js reads whom to trust only then. */
export function setup() {
  const folder = mkdtempSync(join(tmpdir(), 'merchant-payments-tls-'));
  const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', `${request} -out fullchain.pem -keyout privkey.pem`.split(' '), {
    cwd: folder,
    stdio: 'ignore',
  });
  process.env.NODE_EXTRA_CA_CERTS = join(folder, 'fullchain.pem');
  return () => rmSync(folder, { recursive: true });
}
