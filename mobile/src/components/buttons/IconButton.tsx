import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { colors, radius, size } from '@/themes';
import { Icon } from '../text/Icon';
import { Touchable, type Props as TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  /** What it does, for screen readers. */
  label: string;
  color?: string;
}

export function IconButton({
  icon,
  label,
  color = colors.ink,
  style,
  children,
  ...rest
}: Props): ReactElement {
  return (
    <Touchable {...rest} aria-label={label} style={[styles.button, rest.disabled && styles.disabled, style]}>
      <Icon name={icon} size={22} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: 0.4 },
});
