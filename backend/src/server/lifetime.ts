import type { Logger } from 'pino';

const STOP_TIMEOUT_MS = 30_000;

/** Keeps the process up through stray failures, and on SIGTERM or Ctrl+C lets `stop` finish what is in flight. */
export function runUntilSignalled(log: Logger, stop: () => Promise<void>): void {
  // Libraries that query in the background reject with nobody listening while the database is down.
  process.on('unhandledRejection', (error) => log.error({ err: error }, 'a background task failed'));

  let isStopping = false;
  const onSignal = async (signal: string): Promise<void> => {
    // npm passes Ctrl+C on, so the same signal arrives twice.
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
}
