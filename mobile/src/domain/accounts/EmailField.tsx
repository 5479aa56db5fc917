import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '@/components';
import { accountTexts } from '@/constants/texts/accounts';
import { useTexts } from '@/lib/texts';

/** The username, marked so that password managers know it. */
export function EmailField(props: Omit<ComponentProps<typeof TextField>, 'label'>): ReactElement {
  return (
    <TextField
      label={useTexts(accountTexts).email}
      icon="mail-outline"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
