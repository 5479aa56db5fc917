import type { Feature } from '@/lib/feature';
import { onboard } from './onboard';

export const onboarding: Feature = {
  routes: (route, context) => route('POST /provider/onboarding', ({ body }) => onboard(context, body)),
};
