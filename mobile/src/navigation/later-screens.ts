// These load as one script, because the bundler moves whatever two lazy modules share into the web app's first load.
export { default as ActivityScreen } from '@/domain/activity/ActivityScreen';
export { default as BranchesScreen } from '@/domain/branches/BranchesScreen';
export { default as ChargebacksScreen } from '@/domain/chargebacks/ChargebacksScreen';
export { default as ChatScreen } from '@/domain/chat/ChatScreen';
export { default as DailySummaryScreen } from '@/domain/daily-summary/DailySummaryScreen';
export { default as FeesScreen } from '@/domain/fees/FeesScreen';
export { default as MenuScreen } from '@/domain/menu/MenuScreen';
export { default as PayoutsScreen } from '@/domain/payouts/PayoutsScreen';
export { PasswordAgainSheet } from '@/domain/profile/PasswordAgainSheet';
export { default as ProfileScreen } from '@/domain/profile/ProfileScreen';
export { RequiredTwoStep } from '@/domain/profile/RequiredTwoStep';
export { default as ReconciliationScreen } from '@/domain/reconciliation/ReconciliationScreen';
export { default as RefundsScreen } from '@/domain/refunds/RefundsScreen';
export { default as TransactionsScreen } from '@/domain/transactions/TransactionsScreen';
export { default as UsersScreen } from '@/domain/users/UsersScreen';
