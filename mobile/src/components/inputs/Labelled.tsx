import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/themes';
import { Note } from '../text/Note';
import { Text } from '../text/Text';

export interface LabelProps {
  label: string;
  /** Under the control, until there is an error. */
  hint?: string;
  error?: string;
  /** At the right of the label, such as a counter. */
  aside?: string;
}

interface Props extends LabelProps {
  /** The id by which the control points at its hint or error. */
  noteId?: string;
  children: ReactNode;
}

export function Labelled({ label, hint, error, aside, noteId, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.head}>
        <Text variant="label" weight="medium" style={styles.label}>
          {label}
        </Text>
        {!!aside && <Note>{aside}</Note>}
      </View>
      {children}
      {!!(error || hint) && (
        <Text
          key={error ? 'error' : 'hint'}
          id={noteId}
          variant="label"
          role={error ? 'alert' : undefined}
          color={error ? colors.red : colors.grey}
        >
          {error || hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  head: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  label: { flexShrink: 1 },
});
