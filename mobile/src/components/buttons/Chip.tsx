import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { useLayout } from '@/lib/layout';
import { colors, radius, size, space } from '@/themes';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Touchable, type Props as TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({ label, selected, icon, trailingIcon, style, ...rest }: Props): ReactElement {
  const ink = selected ? colors.deepGreen : colors.ink;
  const { control } = useLayout();
  return (
    <Touchable
      {...rest}
      style={[styles.chip, { minHeight: control }, selected && styles.selected, style]}
      activeStyle={styles.active}
    >
      {icon && <Icon name={icon} size={16} color={selected ? ink : colors.grey} />}
      <Text weight="medium" color={ink} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={selected ? ink : colors.grey} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + space.xxs,
    minWidth: size.touch,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.greenTint, borderColor: colors.leaf },
  active: { borderColor: colors.green },
  label: { flexShrink: 1 },
});
