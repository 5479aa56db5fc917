import { useLinkProps } from '@react-navigation/native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, Pressable, type PressableProps, StyleSheet, View, type ViewProps } from 'react-native';
import { type Address, definedParams, type Screens } from '@/lib/address';
import { colors } from '@/themes';

export interface Props extends Omit<PressableProps, 'style' | 'children'> {
  /** Makes it a link, which a browser can open in a new tab. */
  to?: Address;
  style?: ViewProps['style'];
  /** Under the mouse and while pressed. A light grey fill by default. */
  activeStyle?: ViewProps['style'];
  'aria-current'?: boolean | 'page';
  children?: ReactNode;
  ref?: Ref<View>;
}

function Surface({ style, activeStyle = styles.active, ...rest }: Omit<Props, 'to'>): ReactElement {
  return (
    <Pressable
      role="button"
      // Phones know no aria-current.
      aria-selected={Platform.OS === 'web' ? undefined : !!rest['aria-current']}
      {...rest}
      style={({ pressed, hovered }) => [
        style,
        (pressed || hovered) && !rest.disabled && activeStyle,
        pressed && styles.pressed,
      ]}
    />
  );
}

function Link({ to, onPress, ...rest }: Props & { to: Address }): ReactElement {
  const link = useLinkProps<Screens>({ screen: to.screen, params: definedParams(to.params) });
  return (
    <Surface
      {...rest}
      {...link}
      onPress={(event) => {
        onPress?.(event);
        link.onPress(event);
      }}
    />
  );
}

/** Everything that can be pressed is one of these, so that hover, press and focus look the same everywhere. */
export function Touchable({ to, ...rest }: Props): ReactElement {
  return to ? <Link to={to} {...rest} /> : <Surface {...rest} />;
}

/** A row or tile that is a `Touchable` only if it leads somewhere. */
export function Openable({
  to,
  onPress,
  ...view
}: Pick<Props, 'to' | 'onPress' | 'style' | 'testID' | 'children'>): ReactElement {
  return to || onPress ? <Touchable to={to} onPress={onPress} {...view} /> : <View {...view} />;
}

const styles = StyleSheet.create({
  active: { backgroundColor: colors.hover },
  pressed: { opacity: 0.75 },
});
