import type { Language } from './language';
import { accountsRefusals } from './refusals/accounts';
import { checksRefusals } from './refusals/checks';
import { filesRefusals } from './refusals/files';
import { correctionsRefusals } from './refusals/corrections';
import { generalRefusals } from './refusals/general';
import { menusRefusals } from './refusals/menus';
import { onboardingRefusals } from './refusals/onboarding';
import { paymentsRefusals } from './refusals/payments';
import { payoutsRefusals } from './refusals/payouts';
import { refundApprovalsRefusals } from './refusals/refund-approvals';
import { refundsRefusals } from './refusals/refunds';
import type { Wording } from './refusals/refusal';
import { statementsRefusals } from './refusals/statements';
import { transfersRefusals } from './refusals/transfers';
import { unitsRefusals } from './refusals/units';

/** Every refusal of the API with its HTTP status and words, so that the server and the app say the same. */
export const ERRORS = {
  ...generalRefusals,
  ...accountsRefusals,
  ...unitsRefusals,
  ...paymentsRefusals,
  ...refundsRefusals,
  ...refundApprovalsRefusals,
  ...payoutsRefusals,
  ...transfersRefusals,
  ...statementsRefusals,
  ...onboardingRefusals,
  ...checksRefusals,
  ...filesRefusals,
  ...correctionsRefusals,
  ...menusRefusals,
};

export type ErrorCode = keyof typeof ERRORS;
export type ErrorDetails<Code extends ErrorCode> =
  (typeof ERRORS)[Code]['en'] extends Wording<infer Details> ? Details : never;

/** The `error` of a reply: a code, its English message, and the details that the message was made from. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  [detail: string]: unknown;
}

export function errorMessage(error: { code: ErrorCode }, language: Language): string {
  const wording = ERRORS[error.code][language] as Wording<object>;
  return typeof wording === 'string' ? wording : wording(error);
}

/** Details are required where the wording needs them. */
export type DetailsArgument<Code extends ErrorCode> =
  object extends ErrorDetails<Code> ? [details?: object] : [details: ErrorDetails<Code>];

export function errorBody<Code extends ErrorCode>(
  code: Code,
  ...[details]: DetailsArgument<Code>
): ErrorBody {
  const error = { code, ...(details as object) };
  return { ...error, message: errorMessage(error, 'en') };
}
