import { accountsCalls } from './accounts';
import { calendarCalls } from './calendar';
import { chargebacksCalls } from './chargebacks';
import { chatCalls } from './chat';
import { checksCalls } from './checks';
import { correctionsCalls } from './corrections';
import { feesCalls } from './fees';
import { filesInCalls } from './files-in';
import { intakeCalls } from './intake';
import { menusCalls } from './menus';
import { onboardingCalls } from './onboarding';
import { operationsCalls } from './operations';
import { paymentsCalls } from './payments';
import { payoutsCalls } from './payouts';
import { reconFilesCalls } from './recon-files';
import { refundApprovalsCalls } from './refund-approvals';
import { refundsCalls } from './refunds';
import { reportsCalls } from './reports';
import { statementsCalls } from './statements';
import { transfersCalls } from './transfers';
import { unitsCalls } from './units';
import { usersCalls } from './users';
import type { z } from 'zod';

export * from './accounts';
export * from './calendar';
export * from './chargebacks';
export * from './chat';
export * from './checks';
export * from './contract';
export * from './corrections';
export * from './fees';
export * from './fields';
export * from './files-in';
export * from './intake';
export * from './listings';
export type * from './live';
export * from './menus';
export * from './onboarding';
export * from './operations';
export * from './payments';
export * from './payouts';
export * from './recon-files';
export * from './refund-approvals';
export * from './refunds';
export * from './reports';
export * from './statements';
export * from './transfers';
export * from './units';
export * from './users';

export const CALLS = {
  ...accountsCalls,
  ...calendarCalls,
  ...chargebacksCalls,
  ...chatCalls,
  ...checksCalls,
  ...correctionsCalls,
  ...feesCalls,
  ...filesInCalls,
  ...intakeCalls,
  ...menusCalls,
  ...onboardingCalls,
  ...operationsCalls,
  ...paymentsCalls,
  ...payoutsCalls,
  ...reconFilesCalls,
  ...refundApprovalsCalls,
  ...refundsCalls,
  ...reportsCalls,
  ...statementsCalls,
  ...transfersCalls,
  ...unitsCalls,
  ...usersCalls,
};

export type Calls = typeof CALLS;
export type CallName = keyof Calls;
export type RequestPart = 'params' | 'query' | 'headers' | 'body';

/** What a client sends in each part that the call has. */
export type CallInput<Name extends CallName> = {
  [Part in RequestPart & keyof Calls[Name]]: z.input<Calls[Name][Part]>;
};

/** The same after validation, as the server's handler sees it. */
export type ParsedInput<Name extends CallName> = {
  [Part in RequestPart & keyof Calls[Name]]: z.output<Calls[Name][Part]>;
};

export type CallReply<Name extends CallName> = Calls[Name] extends { reply: infer Reply }
  ? z.output<Reply>
  : unknown;
