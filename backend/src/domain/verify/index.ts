import type { Feature } from '@/lib/feature';
import { verifyBooks } from './verify';

export const verify: Feature = {
  routes: (route, { db }) => route('POST /provider/verify', () => verifyBooks(db)),
};
