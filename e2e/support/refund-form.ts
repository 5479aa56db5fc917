import type { Page } from 'playwright-core';
import { PASSWORD } from './browser';

export const refundButton = (page: Page) => page.getByRole('button', { name: 'Refund', exact: true });

export async function fillRefund(page: Page, amount: string, password = PASSWORD) {
  await page.getByLabel('Amount to refund').fill(amount);
  await page.getByRole('radio', { name: 'Goods returned' }).click();
  await page.getByLabel('Your password').fill(password);
}

export async function confirmRefund(page: Page) {
  await page.getByRole('button', { name: 'Review refund' }).click();
  await page.getByRole('button', { name: /^Refund \d/ }).click();
}
