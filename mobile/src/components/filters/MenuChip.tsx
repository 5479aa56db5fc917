import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import type { Option } from '@/lib/filters';
import { useLayout } from '@/lib/layout';
import { Chip } from '../buttons/Chip';
import { OptionMenu } from '../inputs/OptionMenu';

interface Props {
  /** What it chooses. */
  name: string;
  /** What it shows. */
  label: string;
  icon?: IconName;
  selected?: boolean;
  options: readonly Option[];
  value: string;
  onChange(value: string): void;
}

export function MenuChip({ name, label, icon, selected, ...menu }: Props): ReactElement {
  const { wide } = useLayout();
  return (
    <OptionMenu
      {...menu}
      label={name}
      style={styles.chip}
      trigger={(open) => (
        <Chip
          aria-label={label === name ? name : `${name}: ${label}`}
          aria-haspopup="menu"
          label={label}
          icon={wide ? icon : undefined}
          trailingIcon="chevron-down"
          selected={selected}
          onPress={open}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1, maxWidth: 320 } });
