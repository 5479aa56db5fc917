import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { useLayout } from '@/lib/layout';
import { colors, gradient, radius, size, space } from '@/themes';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Touchable, type Props as TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** The main button of a screen or sheet is `primary`, and green. `outline` is white, and `plain` looks like a link. */
  kind?: 'primary' | 'outline' | 'plain' | 'danger';
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
  /** As high as a chip, to stand in a line of them or beside a title. */
  slim?: boolean;
  /** Keeps its label for screen readers only. */
  iconOnly?: boolean;
}

const INKS = {
  primary: colors.white,
  outline: colors.ink,
  plain: colors.green,
  danger: colors.red,
};

export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  slim,
  iconOnly,
  disabled,
  onPress,
  style,
  ...rest
}: Props): ReactElement {
  const ink = disabled ? colors.grey : INKS[kind];
  const { control } = useLayout();
  return (
    <Touchable
      aria-label={iconOnly ? label : undefined}
      {...rest}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        styles[kind],
        disabled && kind !== 'plain' && styles.disabled,
        slim && [styles.slim, { minHeight: control }],
        iconOnly && { width: control, paddingHorizontal: 0 },
        style,
      ]}
      activeStyle={kind === 'primary' ? styles.lifted : undefined}
    >
      {kind === 'primary' && !disabled && <LinearGradient {...gradient} style={styles.fill} />}
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator size={18} color={ink} />
        </View>
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      {!iconOnly && (
        <Text weight={kind === 'primary' ? 'bold' : 'medium'} color={ink} align="center" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.secondary,
  },
  primary: {
    minHeight: size.button,
    paddingHorizontal: space.xl,
    borderRadius: radius.button,
    backgroundColor: colors.deepGreen,
  },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.lineStrong },
  danger: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.red },
  plain: { paddingHorizontal: space.md },
  slim: { paddingHorizontal: space.md, borderRadius: radius.button },
  disabled: { backgroundColor: colors.field, borderColor: colors.field },
  // Behind the label, and inside the focus ring.
  fill: { position: 'absolute', inset: 0, zIndex: -1, borderRadius: radius.button },
  lifted: { boxShadow: '0 4px 12px rgba(22, 26, 21, 0.28)' },
  label: { flexShrink: 1 },
});
