import type { Logger } from 'pino';

const STOP_TIMEOUT_MS = 30_000;

/** Keeps the process up through stray failures, and on SIGTERM or Ctrl+C lets `stop` finish what is in flight. */
export function runUntilSignalled(log: Logger, stop: () => Promise<void>): void {
  // Libraries that query in the background reject with nobody listening while the database is down.
  process.on('unhandledRejection', (error) => log.error({ err: error }, 'a background task failed'));

  let isStopping = false;
  const onSignal = async (signal: string): Promise<void> => {
    if (isStopping) return;
    isStopping = true;
    log.info({ signal }, 'stopping');
    setTimeout(() => {
      log.error('work was still in flight when the time to stop ran out');
      process.exit(1);
    }, STOP_TIMEOUT_MS);
    await stop();
    process.exit(0);
  };
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void onSignal(signal));
  if (isRunByNpm()) whenParentEnds(() => void onSignal('SIGTERM'));
}

function isRunByNpm(): boolean {
  return /^['"]?(?:merchant-payments\b|node scripts\/start\.js)/.test(process.env.npm_lifecycle_script ?? '');
}

/** npm and npx pass a signal to the shell that they run a command in, and that shell dies without passing it on. */
function whenParentEnds(listener: () => void): void {
  const parent = process.ppid;
  setInterval(() => process.ppid === parent || listener(), 250).unref();
}
