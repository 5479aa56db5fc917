import { parseAmount } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { useFormat } from '@/lib/format';
import { colors } from '@/themes';
import { Text } from '../text/Text';
import { TextField, type Props as FieldProps } from './TextField';

interface Props extends FieldProps {
  /** The text as typed. Read it with `parseAmount`, which takes 200000, 200.000 and 200,000. */
  value: string;
  onChangeText(text: string): void;
}

/** Groups the digits once the user leaves it, never under their fingers. */
export function AmountField({ onBlur, ...field }: Props): ReactElement {
  const format = useFormat();
  return (
    <TextField
      icon="cash-outline"
      inputMode="numeric"
      autoComplete="off"
      maxLength={24}
      trailing={<Text color={colors.grey}>₫</Text>}
      {...field}
      onBlur={(event) => {
        const amount = parseAmount(field.value);
        if (amount !== undefined && format.number(amount) !== field.value)
          field.onChangeText(format.number(amount));
        onBlur?.(event);
      }}
    />
  );
}
