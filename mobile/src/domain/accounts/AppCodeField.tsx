import type { ReactElement } from 'react';
import { TextField } from '@/components';
import { accountTexts } from '@/constants/texts/accounts';
import { useTexts } from '@/lib/texts';

const CODE_LENGTH = 6;

interface Props {
  value: string;
  error: string | undefined;
  autoFocus?: boolean;
  onChange(code: string): void;
  /** Called by Enter, and by the last digit. */
  onSubmit(code: string): void;
}

export function AppCodeField({ onChange, onSubmit, ...input }: Props): ReactElement {
  const change = (typed: string): void => {
    const digits = typed.replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(digits);
    if (digits.length === CODE_LENGTH && digits !== input.value) onSubmit(digits);
  };
  return (
    <TextField
      label={useTexts(accountTexts).code}
      icon="keypad-outline"
      inputMode="numeric"
      autoComplete="one-time-code"
      blurOnSubmit={false}
      onChangeText={change}
      onSubmitEditing={() => onSubmit(input.value)}
      {...input}
    />
  );
}
