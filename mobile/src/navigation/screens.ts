import type { MenuKey } from '@merchant-payments/core';
import type { InnerScreen, SignedOutScreen } from '@/lib/address';
import { lazyScreen, type ScreenEntry } from './lazy-screen';

export const SIGNED_IN_SCREENS: Record<MenuKey | InnerScreen, ScreenEntry> = {
  dashboard: lazyScreen('dashboard', () => import('@/domain/dashboard/DashboardScreen')),
  transactions: lazyScreen('transactions/:id?', () => import('@/domain/transactions/TransactionsScreen')),
  refunds: lazyScreen('refunds/:id?', () => import('@/domain/refunds/RefundsScreen')),
  chargebacks: lazyScreen('chargebacks/:id?', () => import('@/domain/chargebacks/ChargebacksScreen')),
  'daily-summary': lazyScreen(
    'daily-summary/:date?',
    () => import('@/domain/daily-summary/DailySummaryScreen'),
  ),
  payouts: lazyScreen('payouts/:id?', () => import('@/domain/payouts/PayoutsScreen')),
  fees: lazyScreen('fees/:id?', () => import('@/domain/fees/FeesScreen')),
  reconciliation: lazyScreen(
    'reconciliation/:id?',
    () => import('@/domain/reconciliation/ReconciliationScreen'),
  ),
  branches: lazyScreen('branches', () => import('@/domain/branches/BranchesScreen')),
  users: lazyScreen('users/:id?', () => import('@/domain/users/UsersScreen')),
  activity: lazyScreen('activity', () => import('@/domain/activity/ActivityScreen')),
  chat: lazyScreen('chat', () => import('@/domain/chat/ChatScreen')),
  menu: lazyScreen('menu', () => import('@/domain/menu/MenuScreen')),
  profile: lazyScreen('profile', () => import('@/domain/profile/ProfileScreen')),
};

export const SIGNED_OUT_SCREENS: Record<SignedOutScreen, ScreenEntry> = {
  // Any other address shows Sign-in and stays in the address bar, so that it opens once the user is in.
  'sign-in': lazyScreen('*', () => import('@/domain/accounts/SignInScreen')),
  'forgot-password': lazyScreen('forgot-password', () => import('@/domain/accounts/ForgotPasswordScreen')),
  'reset-password': lazyScreen('reset-password', () => import('@/domain/accounts/ResetPasswordScreen')),
  'accept-invitation': lazyScreen(
    'accept-invitation',
    () => import('@/domain/accounts/AcceptInvitationScreen'),
  ),
};
