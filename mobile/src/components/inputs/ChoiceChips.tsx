import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from '@/lib/filters';
import { space } from '@/themes';
import { Chip } from '../buttons/Chip';

interface Props<Value extends string> {
  /** For screen readers. Wrap it in `Labelled` to show one. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** One of a few choices, all in sight. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
