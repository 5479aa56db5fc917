import { refuse } from '@/lib/errors';
import type { Authenticate } from '@/lib/http/access';

export const authenticate: Authenticate = () => refuse('unauthorized');
