import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { useLayout } from '@/lib/layout';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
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
  const { short } = useLayout();
  return (
    <Sheet
      {...sheet}
      footer={
        <View style={short ? styles.beside : styles.stacked}>
          <Button
            kind={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            disabled={disabled}
            onPress={onConfirm}
            style={short && styles.fill}
          />
          <Button kind="plain" label={t.cancel} onPress={sheet.onClose} />
        </View>
      }
    >
      {typeof children === 'string' ? <Text>{children}</Text> : children}
      {!!error && <Notice tone="negative" text={error} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: space.sm },
  beside: { flexDirection: 'row-reverse', gap: space.sm },
  fill: { flex: 1 },
});
