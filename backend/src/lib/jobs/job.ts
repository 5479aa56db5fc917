import type { Context } from '../context';

export interface JobRun {
  /** The provider asked for this run: do all due work, ignore back-off, and finish before returning. */
  forced: boolean;
  /** When a job with a `cron` last ran, on any server. */
  previousRunAt: Date | undefined;
  /** Aborted when the server is stopping: finish the step in hand and return. */
  signal: AbortSignal;
}

export interface Job {
  name: string;
  /** In Vietnam's time. One server at a time runs the job, and a time missed while all were down is made up. */
  cron?: string;
  /** Every server looks for work this often. Without `cron` they do so side by side, so the job must claim its rows. */
  pollMs?: number;
  /** With both `cron` and `pollMs`: whether there is work that should not wait for the job's time. */
  hasWork?: (context: Context) => Promise<boolean>;
  run: (context: Context, run: JobRun) => Promise<void>;
}
