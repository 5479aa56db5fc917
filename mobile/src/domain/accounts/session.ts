import type { Session, User } from '@merchant-payments/core/api';
import { activity } from '@/lib/activity';
import { call, send } from '@/lib/api/client';
import { isUnauthorized } from '@/lib/api/errors';
import { queryClient } from '@/lib/api/query-client';
import { tokens } from '@/lib/api/tokens';
import { clearBadges } from '@/lib/badges';
import { wipeCachedFiles } from '@/lib/cached-files';
import { device } from '@/lib/notifications/device';
import { useSession } from '@/lib/session';
import { toast } from '@/lib/toast';
import { wipeUserStorage } from '@/lib/user-storage';
import { setArrival } from './arrival';
import { host } from './host';
import { answerPasswordRequests } from './password-request';
import { remembered } from './remembered';

type Ending = 'signed_out' | 'idle' | 'ended';

const LINK_SCREEN = /\/(?:reset-password|accept-invitation)\b/;

/** Goes up whenever a session begins or ends here, so that a late reply to an earlier one is ignored. */
let epoch = 0;
export const currentEpoch = (): number => epoch;

/** The token with which to tell the server of an ending. */
let lastAccessToken: string | undefined;

/** Callers that arrive while the work runs share its result. */
function shared(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | undefined;
  return () => (running ??= work().finally(() => (running = undefined)));
}

async function requestRenewal(): Promise<Session> {
  return call('POST /auth/refresh', { body: { refreshToken: await tokens.refresh() } }, { background: true });
}

function userOf({
  id,
  authId,
  unitId,
  branchId,
  role,
  email,
  name,
  canRefund,
  active,
  twoStepNeeded,
}: User): User {
  return { id, authId, unitId, branchId, role, email, name, canRefund, active, twoStepNeeded };
}

function sameAccess(one: User, other: User): boolean {
  return (['id', 'role', 'branchId', 'canRefund'] as const).every((field) => one[field] === other[field]);
}

async function begin(session: Session): Promise<void> {
  const user = userOf(session.user);
  const earlier = (await remembered.read()).user;
  if (earlier && !sameAccess(earlier, user)) await wipeUserStorage(earlier.id, 'cache');
  host.claimAddress(user.id);
  epoch++;
  activity.start();
  await Promise.all([tokens.save(session), remembered.write({ user })]);
  useSession.setState({ restored: true, user });
  setArrival({});
}

/** Takes in the user as the server has them now. What was fetched under another role or branch is dropped. */
export async function updateUser(latest: User): Promise<void> {
  const [shown, user] = [useSession.getState().user, userOf(latest)];
  if (shown?.id !== user.id || JSON.stringify(shown) === JSON.stringify(user)) return;
  useSession.setState({ user });
  if (!sameAccess(shown, user)) void queryClient.resetQueries();
  await remembered.write({ user });
}

/** Takes the user and all that they fetched off the screen, in this tab alone. */
function leave(ending: Ending): void {
  epoch++;
  // The next user must not land on this one's address and filters. One who timed out comes back to theirs.
  if (ending === 'signed_out') host.forgetAddress();
  setArrival({ reason: ending === 'signed_out' ? undefined : ending });
  useSession.setState({ restored: true, user: null });
  answerPasswordRequests(false);
  queryClient.clear();
  clearBadges();
  toast.hide();
}

/** Holds on this device at once, offline too. The server is told as soon as it can be. */
export async function endSession(ending: Ending, user = useSession.getState().user): Promise<void> {
  if (!user) return;
  lastAccessToken = tokens.access();
  leave(ending);
  await Promise.all([
    tokens.clear(),
    remembered.write({ endPending: ending !== 'ended' }),
    wipeUserStorage(user.id, 'cache'),
    ending === 'signed_out' && wipeUserStorage(user.id, 'kept'),
    // A device that refuses these must not keep the server from hearing of the end.
    Promise.allSettled([wipeCachedFiles(), device.dismissAll()]),
  ]);
  await deliverPendingEnd();
}

export const deliverPendingEnd = shared(async () => {
  if (!(await remembered.read()).endPending) return;
  try {
    const token = lastAccessToken ?? (await requestRenewal()).accessToken;
    await send('POST /auth/logout', { headers: { Authorization: `Bearer ${token}` } }, {});
  } catch (error) {
    if (!isUnauthorized(error)) return;
  }
  lastAccessToken = undefined;
  if ((await remembered.read()).endPending) await remembered.write({});
});

export function signOut(): Promise<void> {
  return endSession('signed_out');
}

export async function signIn(credentials: {
  username: string;
  password: string;
  code?: string;
  deviceKey?: string;
}): Promise<void> {
  // First, because signing in replaces the cookie that the earlier session is ended with.
  await deliverPendingEnd();
  await begin(await call('POST /auth/login', { body: credentials }));
}

/** Gets a new access token, or ends the session if the server has. Rejects if the server cannot be asked. */
export const renewSession = shared(async () => {
  const askedIn = epoch;
  const session = await requestRenewal().catch((error: unknown) => {
    if (!isUnauthorized(error)) throw error;
  });
  if (askedIn !== epoch) return;
  if (!session) return endSession('ended');
  if (session.user.id === useSession.getState().user?.id) {
    await Promise.all([tokens.save(session), updateUser(session.user)]);
  } else {
    // Someone else has signed in from another tab, and the cookie is now theirs.
    leave('signed_out');
    await begin(session);
  }
});

/** Takes up the device's session, if it has one. Without the server, that is the remembered user and their cache. */
export const restoreSession = shared(async () => {
  try {
    // A link from a mail is for whoever received it, who need not be the one signed in.
    if (LINK_SCREEN.test(host.address())) return;
    const [{ user, endPending }] = await Promise.all([remembered.read(), activity.load()]);
    if (endPending) return void deliverPendingEnd();
    if (user && activity.msLeft() <= 0) return void endSession('idle', user);
    await requestRenewal().then(begin, async (error: unknown) => {
      if (isUnauthorized(error)) return endSession('ended', user ?? null);
      if (!user) return;
      host.claimAddress(user.id);
      useSession.setState({ user });
    });
  } finally {
    useSession.setState({ restored: true });
  }
});

/** A browser's tabs share one session, so each follows the others' sign-in and sign-out. */
export async function followOtherTab(): Promise<void> {
  const [{ user }] = await Promise.all([remembered.read(), activity.load()]);
  const shown = useSession.getState().user;
  if (user?.id === shown?.id) return;
  if (shown) {
    leave(activity.msLeft() <= 0 ? 'idle' : 'signed_out');
    await Promise.all([tokens.clear(), wipeUserStorage(shown.id, 'cache')]);
  }
  if (user) await restoreSession();
}
