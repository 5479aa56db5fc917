import type { ReactElement } from 'react';
import { commonTexts } from '@/constants/texts/common';
import { useTexts } from '@/lib/texts';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';
import { Text } from '../text/Text';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetBody';

interface Props extends Omit<SheetProps, 'footer'> {
  /** Names the action, never "OK". */
  confirmLabel: string;
  onConfirm(): void;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  error?: string;
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  danger,
  busy,
  disabled,
  error,
  children,
  ...sheet
}: Props): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            kind={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button kind="plain" label={t.cancel} onPress={sheet.onClose} />
        </>
      }
    >
      {typeof children === 'string' ? <Text>{children}</Text> : children}
      {!!error && <Notice tone="negative" text={error} />}
    </Sheet>
  );
}
