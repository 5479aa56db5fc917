import { ACTIVITY_GROUPS, activityGroupsOf } from '@merchant-payments/core';
import { DONE } from '@merchant-payments/core/api';
import type { Context } from '@/lib/context';
import { refuse } from '@/lib/errors';
import type { Feature } from '@/lib/feature';
import type { Route } from '@/lib/http/router';
import { wholeUnit } from '@/lib/visibility';
import { readAccount } from './accounts';
import { listActivity } from './activity';
import { cleanUpAccounts } from './clean-up';
import { clientOf } from './client';
import { confirmPassword } from './confirm-password';
import { clearCookie, handOver, tokenBeingReplaced, tokenInCookie } from './cookie';
import { ownerOfLink } from './links';
import { changePassword, forgotPassword, resetPassword } from './passwords';
import { endSessionOf, listDevices, renewSession, signOut } from './sessions';
import { signIn } from './sign-in';
import { disableTwoStep, enableTwoStep, replaceRecoveryCodes, setUpTwoStep } from './two-step';

export const accounts: Feature = {
  routes: (route, context) => {
    sessionRoutes(route, context);
    passwordRoutes(route, context);
    profileRoutes(route, context);
  },
  jobs: [cleanUpAccounts],
};

function sessionRoutes(route: Route, context: Context): void {
  const { config } = context;
  route('POST /auth/login', async ({ body, request, reply }) => {
    const tokens = await signIn(context, body, clientOf(request));
    const replaced = tokenBeingReplaced(config, request);
    if (replaced) await endSessionOf(context, replaced);
    return handOver(config, reply, tokens);
  });
  route('POST /auth/refresh', async ({ body, request, reply }) =>
    handOver(
      config,
      reply,
      await renewSession(context, body?.refreshToken ?? tokenInCookie(config, request)),
    ),
  );
  route('POST /auth/logout', async ({ viewer, reply }) => {
    await signOut(context, viewer, viewer.sessionId);
    clearCookie(config, reply);
    return DONE;
  });
  route('GET /me/sessions', ({ viewer, query }) => listDevices(context, viewer, query));
  route('POST /me/sessions/:id/sign-out', async ({ viewer, params, body }) => {
    await confirmPassword(context, viewer, body.password);
    await signOut(context, viewer, params.id);
    return DONE;
  });
}

function passwordRoutes(route: Route, context: Context): void {
  route('POST /auth/confirm', ({ viewer, body }) =>
    confirmPassword(context, viewer, body.password).then(() => DONE),
  );
  route('POST /auth/forgot', ({ body }) => forgotPassword(context, body.username).then(() => DONE));
  route('POST /auth/link', ({ body }) => ownerOfLink(context, context.db, body.token));
  route('POST /auth/reset', ({ body }) => resetPassword(context, body).then(() => DONE));
  route('POST /auth/password', ({ viewer, body }) => changePassword(context, viewer, body).then(() => DONE));
}

function profileRoutes(route: Route, context: Context): void {
  const { db } = context;
  route('GET /me', ({ viewer }) => readAccount(context, db, viewer));
  route('GET /me/sign-ins', ({ viewer, query }) =>
    listActivity(db, wholeUnit(viewer.unitId), {
      ...query,
      userId: viewer.id,
      actions: ['signed_in', 'signed_in_with_recovery_code', 'sign_in_failed'],
    }),
  );
  route('POST /me/two-step/setup', ({ viewer, body }) => setUpTwoStep(context, viewer, body.password));
  route('POST /me/two-step/enable', async ({ viewer, body }) => ({
    recoveryCodes: await enableTwoStep(context, viewer, body.code),
  }));
  route('POST /me/two-step/recovery-codes', async ({ viewer }) => ({
    recoveryCodes: await replaceRecoveryCodes(context, viewer),
  }));
  route('POST /me/two-step/disable', ({ viewer, body }) =>
    disableTwoStep(context, viewer, body.password).then(() => DONE),
  );
  route('GET /activity', ({ viewer, visible, query: { group, ...filter } }) => {
    const allowed = activityGroupsOf(viewer.role);
    if (group && !allowed.includes(group)) refuse('forbidden');
    const actions = (group ? [group] : allowed).flatMap((each) => ACTIVITY_GROUPS[each]);
    return listActivity(db, visible, { ...filter, actions });
  });
}
