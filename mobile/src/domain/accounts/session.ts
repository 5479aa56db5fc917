import type { Session } from '@merchant-payments/core/api';
import { go } from '@/lib/address';
import { call, http } from '@/lib/api/client';
import { isRefusal } from '@/lib/api/errors';
import { queryClient } from '@/lib/api/query-client';
import { tokens } from '@/lib/api/tokens';
import { clearBadges } from '@/lib/badges';
import { useSession } from '@/lib/session';
import { wipeUserStorage } from '@/lib/user-storage';

async function begin(session: Session): Promise<void> {
  await tokens.save(session);
  useSession.setState({ restored: true, user: session.user });
}

async function end(): Promise<void> {
  const { user } = useSession.getState();
  useSession.setState({ restored: true, user: null });
  queryClient.clear();
  clearBadges();
  await Promise.all([tokens.clear(), user && wipeUserStorage(user.id, 'cache')]);
}

http.interceptors.response.use(undefined, async (error: unknown) => {
  if (isRefusal(error, 'unauthorized') && useSession.getState().user) await end();
  throw error;
});

export async function signIn(username: string, password: string): Promise<void> {
  await begin(await call('POST /auth/login', { body: { username, password } }));
}

export async function restoreSession(): Promise<void> {
  try {
    await begin(await call('POST /auth/refresh', { body: { refreshToken: await tokens.refresh() } }));
  } catch {
    useSession.setState({ restored: true });
  }
}

export async function signOut(): Promise<void> {
  // The next user must not land on this one's address and filters.
  go('dashboard');
  await call('POST /auth/logout').catch(() => undefined);
  await end();
}
