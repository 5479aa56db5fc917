import { reports } from '@/domain/reports';
import { transactions } from '@/domain/transactions';
import type { Feature } from '@/lib/feature';
import { sandboxClock } from '@/sandbox/clock';
import { operations } from './operations';
import { webApp } from './web-app';

export const FEATURES: Feature[] = [
  operations,
  reports,
  transactions,
  sandboxClock,
  // Last, so that the hooks of the others cover its files.
  webApp,
];
