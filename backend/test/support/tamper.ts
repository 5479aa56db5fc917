import type { Sandbox } from './sandbox';

/** Changes rows as someone with the database's own password could, past the triggers that would refuse it. */
export function tamper(sandbox: Sandbox, change: string) {
  return sandbox.sql(`do $$ begin set local session_replication_role = replica; ${change}; end $$`);
}
