import type { ReactElement } from 'react';
import { Text as NativeText, Platform } from 'react-native';
import { type Props as TextProps, Text } from './Text';

interface Props extends Omit<TextProps, 'children'> {
  children: string;
}

// A browser shortens a line only at its end, so the line runs right to left around text that does not.
const LINE = { dir: 'rtl', align: 'left' } as const;
const WORDS = { dir: 'ltr' } as object;

/** An order ID or reference on one line. If it must be shortened it keeps its end, which is what tells it from the next. */
export function Identifier({ children, ...rest }: Props): ReactElement {
  return Platform.OS === 'web' ? (
    <Text weight="medium" numberOfLines={1} {...LINE} {...rest}>
      <NativeText {...WORDS}>{children}</NativeText>
    </Text>
  ) : (
    <Text weight="medium" numberOfLines={1} ellipsizeMode="head" {...rest}>
      {children}
    </Text>
  );
}
