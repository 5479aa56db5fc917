import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors, size, space } from '@/themes';
import { Note } from '../text/Note';
import { Text } from '../text/Text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchField({ label, hint, value, onChange, disabled }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text weight="medium">{label}</Text>
        {!!hint && <Note>{hint}</Note>}
      </Pressable>
      <Switch
        // A phone's switch does not read aria-label.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        color={colors.green}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, justifyContent: 'center', gap: space.xxs, minHeight: size.touch },
});
