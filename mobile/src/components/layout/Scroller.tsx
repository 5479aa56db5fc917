import type { ReactElement } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { size, space } from '@/themes';
import { KeyboardAwareScrollView } from './keyboard';

/** Scrolls, and keeps the field in use and the button under it clear of the on-screen keyboard. */
export function Scroller({ contentContainerStyle, ...rest }: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={size.button + space.x3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
