import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import type { Address } from '@/lib/address';
import { size, space, type Tone } from '@/themes';
import { Openable } from '../buttons/Touchable';
import { CircledIcon } from '../text/CircledIcon';
import { Icon } from '../text/Icon';
import { Note } from '../text/Note';
import { Text } from '../text/Text';

/** Each part is text, or any element such as `Money` or `StatusBadge`. */
export interface RowContent {
  icon?: IconName;
  tone?: Tone;
  /** Instead of the circled icon. */
  leading?: ReactNode;
  title: ReactNode;
  subtitle?: ReactNode;
  /** At the right, usually `Money`. */
  value?: ReactNode;
  /** Under the value, usually a time. */
  note?: ReactNode;
}

interface Props extends RowContent {
  to?: Address;
  onPress?(): void;
  /** No taller than its content. */
  dense?: boolean;
}

function Quiet({ children }: { children: ReactNode }): ReactNode {
  if (typeof children !== 'string') return children;
  return <Note>{children}</Note>;
}

function Plain({ children }: { children: ReactNode }): ReactNode {
  if (typeof children !== 'string') return children;
  return <Text weight="medium">{children}</Text>;
}

/** A title over a quieter line. Words wrap rather than being cut; an ID is an `Identifier`. */
export function TwoLines({ title, subtitle }: Pick<RowContent, 'title' | 'subtitle'>): ReactElement {
  return (
    <View style={styles.lines}>
      <Plain>{title}</Plain>
      <Quiet>{subtitle}</Quiet>
    </View>
  );
}

export function RowParts({ icon, tone, leading, title, subtitle, value, note }: RowContent): ReactElement {
  const start = leading ?? (icon && <CircledIcon name={icon} tone={tone} />);
  if (!value || !note) {
    return (
      <>
        {start}
        <View style={styles.words}>
          <TwoLines title={title} subtitle={subtitle} />
        </View>
        {value ? <Plain>{value}</Plain> : <Quiet>{note}</Quiet>}
      </>
    );
  }
  // Each line shares out its own width, so that a long note never squeezes the title.
  return (
    <>
      {start}
      <View style={styles.both}>
        <View style={styles.line}>
          <View style={styles.words}>
            <Plain>{title}</Plain>
          </View>
          <Plain>{value}</Plain>
        </View>
        <View style={[styles.line, styles.wrapping]}>
          <View style={styles.subtitle}>
            <Quiet>{subtitle}</Quiet>
          </View>
          <Quiet>{note}</Quiet>
        </View>
      </View>
    </>
  );
}

/** A row of a short list in a flush `Card`. A long list is a `DataList`. */
export function Row({ to, onPress, dense, ...content }: Props): ReactElement {
  return (
    <Openable to={to} onPress={onPress} style={[rowLayout, dense && styles.dense]}>
      <RowParts {...content} />
      {(to || onPress) && <Icon name="chevron-forward" size={16} />}
    </Openable>
  );
}

export const rowLayout = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  minHeight: size.row,
  paddingHorizontal: space.lg,
  paddingVertical: space.sm,
} as const;

const styles = StyleSheet.create({
  dense: { minHeight: size.touch, paddingVertical: space.xs + space.xxs },
  words: { flex: 1 },
  lines: { gap: space.xxs, maxWidth: '100%' },
  both: { flex: 1, gap: space.xxs },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  subtitle: { flexGrow: 1, maxWidth: '100%' },
});
