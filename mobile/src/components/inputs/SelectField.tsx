import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import type { Option } from '@/lib/filters';
import { colors, radius, size, space } from '@/themes';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Labelled, type LabelProps } from './Labelled';
import { OptionMenu } from './OptionMenu';

interface Props<Value extends string> extends LabelProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  placeholder?: string;
  icon?: IconName;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = '',
  icon,
  ...labels
}: Props<Value>): ReactElement {
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <Labelled {...labels}>
      <OptionMenu
        label={labels.label}
        options={options}
        value={value}
        onChange={onChange}
        trigger={(open) => (
          <Touchable
            aria-label={`${labels.label}: ${chosen ?? placeholder}`}
            aria-haspopup="menu"
            onPress={open}
            style={styles.box}
            activeStyle={styles.active}
          >
            {icon && <Icon name={icon} size={18} />}
            <Text color={chosen ? colors.ink : colors.grey} numberOfLines={2} style={styles.value}>
              {chosen ?? placeholder}
            </Text>
            <Icon name="chevron-down" size={16} />
          </Touchable>
        )}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.input,
    paddingHorizontal: space.lg,
    borderRadius: radius.input,
    backgroundColor: colors.field,
  },
  active: { backgroundColor: colors.line },
  value: { flex: 1 },
});
