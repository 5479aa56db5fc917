import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** An empty folder outside the checkout, for one test file. */
export function useFolder() {
  const path = mkdtempSync(join(tmpdir(), 'merchant-payments-'));
  afterAll(() => rmSync(path, { recursive: true, force: true }));
  const write = (name: string, ...lines: string[]) => {
    writeFileSync(join(path, name), lines.join('\n'));
    return join(path, name);
  };
  return { path, write };
}
