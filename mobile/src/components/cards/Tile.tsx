import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import type { Address } from '@/lib/address';
import { space, type Tone, tones } from '@/themes';
import { Openable } from '../buttons/Touchable';
import { Skeleton } from '../feedback/Skeleton';
import { Figure } from '../text/Figure';
import { Icon } from '../text/Icon';
import { Note } from '../text/Note';
import { cardSurface } from './Card';

interface Props {
  label: string;
  /** Already formatted. Undefined while it loads. */
  value: string | undefined;
  /** The values of the tiles beside it, so that all are set in one size. */
  peers?: readonly string[];
  icon?: IconName;
  tone?: Tone;
  /** A line under the figure. */
  note?: ReactNode;
  /** The rows behind the figure. */
  to?: Address;
  onPress?(): void;
  testID?: string;
}

/** One figure with its name. Lay several out with `Grid`. */
export function Tile({
  label,
  value,
  peers,
  icon,
  tone = 'positive',
  note,
  to,
  onPress,
  testID,
}: Props): ReactElement {
  const opens = to !== undefined || onPress !== undefined;
  return (
    <Openable testID={testID} to={to} onPress={onPress} style={styles.tile}>
      <View style={styles.head}>
        {icon && <Icon name={icon} size={16} color={tones[tone].text} />}
        <Note weight="medium" style={styles.label}>
          {label}
        </Note>
        {opens && <Icon name="chevron-forward" size={14} />}
      </View>
      {value === undefined ? <Skeleton height={30} width="70%" /> : <Figure peers={peers}>{value}</Figure>}
      {typeof note === 'string' ? <Note>{note}</Note> : note}
    </Openable>
  );
}

const styles = StyleSheet.create({
  tile: { ...cardSurface, flexGrow: 1, padding: space.lg, gap: space.xs },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xs + space.xxs },
  label: { flex: 1 },
});
