import type { Page } from 'playwright-core';

export async function choosePeriod(page: Page, name: string) {
  await page.getByRole('button', { name: /^Period/ }).click();
  await page.getByRole('menuitem', { name }).click();
  await page.getByRole('button', { name: new RegExp(`^Period.*${name}`) }).waitFor();
}
