import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, passwordLengthProblem } from '@merchant-payments/core';
import type { ComponentProps, ReactElement } from 'react';
import { PasswordField } from '@/components';
import { accountTexts } from '@/constants/texts/accounts';
import { isRefusal } from '@/lib/api/errors';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';

interface Props extends Pick<
  ComponentProps<typeof PasswordField>,
  'onChangeText' | 'onSubmitEditing' | 'ref'
> {
  value: string;
  /** The form has been submitted, so a wrong length is now an error. */
  checked: boolean;
  /** The form's failure. It is shown here if it is about this password. */
  failure: unknown;
}

export function NewPasswordField({ checked, failure, ...input }: Props): ReactElement {
  const t = useTexts(accountTexts);
  const format = useFormat();
  const problem = passwordLengthProblem(input.value);
  const lengthError =
    problem === 'too_long'
      ? t.tooLong(MAX_PASSWORD_LENGTH)
      : problem && checked
        ? t.tooShort(MIN_PASSWORD_LENGTH)
        : undefined;
  return (
    <PasswordField
      label={t.newPassword}
      icon="key-outline"
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`}
      hint={t.passwordHint(MIN_PASSWORD_LENGTH)}
      aside={
        problem === 'too_short' && input.value
          ? `${Array.from(input.value).length}/${MIN_PASSWORD_LENGTH}`
          : undefined
      }
      error={isRefusal(failure, 'weak_password', 'same_password') ? format.error(failure) : lengthError}
      {...input}
    />
  );
}
