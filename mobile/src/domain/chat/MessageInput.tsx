import { type ReactElement, useRef } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Text } from '@/components';
import { chatTexts } from '@/constants/texts/chat';
import { activity } from '@/lib/activity';
import { sendLive } from '@/lib/live/events';
import { useTexts } from '@/lib/texts';
import { colors, fonts, radius, size, space, typeScale } from '@/themes';

interface Props {
  value: string;
  onChange(text: string): void;
  onSend(): void;
}

const TYPING_EVERY_MS = 3000;
const MAX_LINES = 5;

/** A box that grows with its text. In a browser Enter sends, and Shift+Enter starts a new line. */
export function MessageInput({ value, onChange, onSend }: Props): ReactElement {
  const t = useTexts(chatTexts);
  const announcedAtMs = useRef(0);

  const type = (text: string): void => {
    onChange(text);
    activity.note();
    if (Date.now() - announcedAtMs.current < TYPING_EVERY_MS) return;
    announcedAtMs.current = Date.now();
    sendLive('typing');
  };

  const sendOnEnter: TextInputProps['onKeyPress'] = (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    // A Vietnamese keyboard also uses Enter to finish a word.
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  };

  return (
    <View style={styles.box}>
      {/* An unseen copy gives the box its height, the same way on phones and in browsers. */}
      <Text aria-hidden numberOfLines={MAX_LINES} style={[styles.text, styles.copy]}>
        {`${value}\u200B`}
      </Text>
      <TextInput
        multiline
        aria-label={t.message}
        placeholder={t.placeholder}
        placeholderTextColor={colors.grey}
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={type}
        onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
        style={[styles.text, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: size.touch, borderRadius: radius.input, backgroundColor: colors.field },
  text: {
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize + 1,
    lineHeight: typeScale.body.lineHeight,
    color: colors.ink,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm + space.xxs,
  },
  copy: { opacity: 0, marginTop: 0, marginBottom: 0 },
  input: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.input,
    textAlignVertical: 'top',
    outlineColor: colors.green,
  },
});
