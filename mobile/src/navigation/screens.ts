import type { MenuKey } from '@merchant-payments/core';
import SignInScreen from '@/domain/accounts/SignInScreen';
import type { InnerScreen, SignedOutScreen } from '@/lib/address';
import { lazyScreen, readyScreen, type ScreenEntry } from './lazy-screen';

function laterScreen(
  path: string,
  name: keyof typeof import('./later-screens') & `${string}Screen`,
): ScreenEntry {
  return lazyScreen(path, async () => ({ default: (await import('./later-screens'))[name] }));
}

export const SIGNED_IN_SCREENS: Record<MenuKey | InnerScreen, ScreenEntry> = {
  dashboard: lazyScreen('dashboard', () => import('@/domain/dashboard/DashboardScreen')),
  transactions: laterScreen('transactions/:id?', 'TransactionsScreen'),
  refunds: laterScreen('refunds/:id?', 'RefundsScreen'),
  chargebacks: laterScreen('chargebacks/:id?', 'ChargebacksScreen'),
  'daily-summary': laterScreen('daily-summary/:date?', 'DailySummaryScreen'),
  payouts: laterScreen('payouts/:id?', 'PayoutsScreen'),
  fees: laterScreen('fees/:id?', 'FeesScreen'),
  reconciliation: laterScreen('reconciliation/:id?', 'ReconciliationScreen'),
  branches: laterScreen('branches', 'BranchesScreen'),
  users: laterScreen('users/:id?', 'UsersScreen'),
  activity: laterScreen('activity', 'ActivityScreen'),
  chat: laterScreen('chat', 'ChatScreen'),
  menu: laterScreen('menu', 'MenuScreen'),
  profile: laterScreen('profile', 'ProfileScreen'),
};

export const SIGNED_OUT_SCREENS: Record<SignedOutScreen, ScreenEntry> = {
  // Any other address shows Sign-in and stays in the address bar, so that it opens once the user is in.
  'sign-in': readyScreen('*', SignInScreen),
  'forgot-password': lazyScreen('forgot-password', () => import('@/domain/accounts/ForgotPasswordScreen')),
  'reset-password': lazyScreen('reset-password', () => import('@/domain/accounts/ResetPasswordScreen')),
  'accept-invitation': lazyScreen(
    'accept-invitation',
    () => import('@/domain/accounts/AcceptInvitationScreen'),
  ),
};
