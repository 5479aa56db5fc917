import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { colors, radius, size, space } from '@/themes';
import { Touchable } from '../buttons/Touchable';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  value: string;
  /** What it is, for screen readers. */
  label: string;
}

export function CopyableValue({ value, label }: Props): ReactElement {
  const t = useTexts(commonTexts);
  const copy = async (): Promise<void> => {
    if (await setStringAsync(value)) toast.success(t.copied);
  };
  return (
    <Touchable aria-label={`${t.copy(label)}: ${value}`} onPress={copy} style={styles.value}>
      <Text tabular align="right" style={styles.text}>
        {value}
      </Text>
      <Icon name="copy-outline" size={16} color={colors.green} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    // The touch area reaches past the text without moving it.
    marginHorizontal: -space.sm,
    marginVertical: -space.sm,
    borderRadius: radius.secondary,
  },
  text: { flexShrink: 1, minWidth: 0 },
});
