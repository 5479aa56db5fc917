import { execFile } from 'node:child_process';
import { expect } from 'vitest';
import { BIN } from './server-process';

/** Runs `merchant-payments` with these settings and no others. */
export function runCommand(
  env,
  ...args: string[]
): Promise<{ code: number; stdout: string; stderr: string }> {
  return new Promise((resolve) => {
    execFile(process.execPath, [BIN, ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** The output of a command that must succeed. */
export async function outputOf(env, ...args: string[]) {
  const { code, stdout, stderr } = await runCommand(env, ...args);
  expect(code, `${args.join(' ')}: ${stderr}${stdout}`).toBe(0);
  return stdout;
}
