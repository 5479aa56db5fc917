import { type ErrorBody, type ErrorCode, errorMessage, ERRORS, type Language } from '@merchant-payments/core';
import { onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { commonTexts } from '@/constants/texts/common';

/** The server's refusal, with its code and details. Undefined if it gave none, or one that this app does not know. */
export function refusalOf(error: unknown): ErrorBody | undefined {
  const refusal = isAxiosError<{ error?: ErrorBody }>(error) ? error.response?.data?.error : undefined;
  return refusal && Object.hasOwn(ERRORS, refusal.code) ? refusal : undefined;
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): boolean {
  return codes.some((code) => code === refusalOf(error)?.code);
}

export function isUnauthorized(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}

/** No reply, a time-out or a 5xx: the request may or may not have been carried out, and asking again may work. */
export function isTransient(error: unknown): boolean {
  return isAxiosError(error) && error.code !== 'ERR_CANCELED' && (error.response?.status ?? 500) >= 500;
}

type FieldKind = keyof typeof commonTexts.en.fields;

const FIELD_KINDS: [RegExp, FieldKind][] = [
  [/^(?:email|username)$/, 'email'],
  [/^name$/, 'name'],
  [/^(?:amount|min|max|refundLimit)$/, 'amount'],
  [/^(?:reason|note|body|text|q)$/, 'text'],
];

/** The server words these for programmers. A malformed id can only come from an address. */
function describeInvalid(field: string, language: Language): string {
  if (field === 'id' || field === 'scope') return errorMessage({ code: 'not_found' }, language);
  const { invalid, fields } = commonTexts[language];
  return invalid(fields[FIELD_KINDS.find(([names]) => names.test(field))?.[1] ?? 'other']);
}

export function describeError(error: unknown, language: Language): string {
  const refusal = refusalOf(error);
  if (refusal?.code === 'invalid_request') return describeInvalid(String(refusal.field), language);
  if (refusal) return errorMessage(refusal, language);
  const words = commonTexts[language];
  if (!isTransient(error)) return words.unexpectedError;
  if (!onlineManager.isOnline()) return words.offlineError;
  return isAxiosError(error) && error.code === 'ECONNABORTED' ? words.timeoutError : words.unreachableError;
}
