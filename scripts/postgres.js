// A PostgreSQL of one's own, in a temporary folder on a free port, for tests and the benchmark.
import { execFile, execFileSync } from 'node:child_process';
import { appendFileSync, chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The path of one of PostgreSQL's programs. Debian keeps the server's off the PATH. */
export function postgresProgram(name) {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const folders = [
    ...debian.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
    ...process.env.PATH.split(delimiter),
  ];
  const folder = folders.find((candidate) => existsSync(join(candidate, 'initdb')));
  if (!folder) throw new Error('PostgreSQL is not installed: initdb was not found on the PATH.');
  return join(folder, name);
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

export class PostgresCluster {
  #folder = mkdtempSync(join(tmpdir(), 'merchant-payments-postgres-'));
  #user = unprivilegedUser();
  #port;

  /** Makes and starts a cluster. `settings` are lines of postgresql.conf, such as `{ fsync: 'on' }`. */
  static async create(settings = {}) {
    const cluster = new PostgresCluster();
    await cluster.#initialise({ fsync: 'off', max_connections: 300, ...settings });
    await cluster.start();
    return cluster;
  }

  url(database = 'postgres') {
    return `postgres://postgres@127.0.0.1:${this.#port}/${database}`;
  }

  async createDatabase(name) {
    await this.#run('createdb', ['--maintenance-db', this.url(), name]);
    return this.url(name);
  }

  start() {
    return this.#control('start', '--log', 'server.log');
  }

  /** `immediate` is a crash: the next start recovers from the write-ahead log. */
  stop(mode = 'fast') {
    return this.#control('stop', '--mode', mode);
  }

  async remove() {
    if (existsSync(join(this.#folder, 'postmaster.pid'))) await this.stop('immediate');
    rmSync(this.#folder, { recursive: true, force: true });
  }

  async #initialise(settings) {
    if (this.#user) chownSync(this.#folder, this.#user.uid, this.#user.gid);
    this.#port = await freePort();
    await this.#run('initdb', [
      '--username=postgres',
      '--auth=trust',
      '--encoding=UTF8',
      '--locale=C',
      '--no-sync',
    ]);
    const all = { port: this.#port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings };
    const lines = Object.entries(all).map(([name, value]) => `${name} = '${value}'\n`);
    appendFileSync(join(this.#folder, 'postgresql.conf'), lines.join(''));
  }

  #control(...args) {
    return this.#run('pg_ctl', [...args, '--wait', '--timeout=180']);
  }

  async #run(program, args) {
    const options = { ...this.#user, cwd: this.#folder, env: { PGDATA: this.#folder } };
    await promisify(execFile)(postgresProgram(program), args, options);
  }
}
