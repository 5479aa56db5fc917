import { MAX_REASON_LENGTH, reasonLength } from '@merchant-payments/core';
import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '@/components';

/** Why a refund is made, or declined. */
export function ReasonField(props: ComponentProps<typeof TextField> & { value: string }): ReactElement {
  return (
    <TextField
      icon="create-outline"
      aside={`${reasonLength(props.value)}/${MAX_REASON_LENGTH}`}
      autoComplete="off"
      {...props}
    />
  );
}
