// Runs a command with POSTGRES_URL set to a cluster that lasts as long as the command.
import { spawnSync } from 'node:child_process';
import { PostgresCluster } from './postgres.js';

const [command, ...args] = process.argv.slice(2);
const cluster = await PostgresCluster.create();
// Ctrl+C ends the command. This process stays, to remove the cluster.
process.on('SIGINT', () => undefined);
const { status, error } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { ...process.env, POSTGRES_URL: cluster.url() },
});
await cluster.remove();
if (error) throw error;
process.exitCode = status ?? 1;
