import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWidth } from '@/lib/layout';
import { typeScale } from '@/themes';
import { Text, type Props as TextProps } from './Text';

interface Props extends Omit<TextProps, 'children'> {
  children: string;
  /** The figures beside it, so that all of them shrink alike. */
  peers?: readonly string[];
}

// League Spartan's widest digit, and its marks and spaces.
const DIGIT_EM = 0.62;
const MARK_EM = 0.27;

function widthEm(text: string): number {
  const marks = text.replace(/[^.,\s]/g, '').length;
  return marks * MARK_EM + (text.length - marks) * DIGIT_EM;
}

/** A large figure on a line of its own. It shrinks to fit rather than wrap or be cut. */
export function Figure({ children, peers = [], variant = 'heading', ...rest }: Props): ReactElement {
  const [width, onLayout] = useWidth();
  const { fontScale } = useWindowDimensions();
  const fitting = width > 0 ? width / Math.max(...[children, ...peers].map(widthEm)) / fontScale : Infinity;
  return (
    <View onLayout={onLayout} style={styles.line}>
      <Text
        {...rest}
        variant={variant}
        fontSize={Math.min(typeScale[variant].fontSize, fitting)}
        numberOfLines={1}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { alignSelf: 'stretch' } });
