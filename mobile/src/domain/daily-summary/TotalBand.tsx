import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Money, Note, TwoLines } from '@/components';
import { termTexts } from '@/constants/texts/terms';
import { useRoom } from '@/lib/room';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import { FourFigures } from './FourFigures';

const FIGURES = ['gross', 'fees', 'refunds', 'net'] as const;
const ONE_LINE_ROOM = 640;

/** The figures that a list's rows add up to, at its head. */
export function TotalBand(props: ComponentProps<typeof FourFigures>): ReactElement {
  const terms = useTexts(termTexts);
  if (useRoom() < ONE_LINE_ROOM) {
    return (
      <View style={styles.band}>
        <FourFigures {...props} />
      </View>
    );
  }
  return (
    <View style={[styles.band, styles.line]}>
      <View style={styles.words}>
        <TwoLines title={props.title} subtitle={props.subtitle} />
      </View>
      {FIGURES.map((name) => (
        <View key={name} style={styles.figure}>
          <Note>{terms[name]}</Note>
          <Money
            amount={props.totals[name]}
            variant="subheading"
            weight={name === 'net' ? 'bold' : 'medium'}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xl,
    paddingVertical: space.md,
  },
  words: { flexGrow: 1 },
  figure: { alignItems: 'flex-end', gap: space.xxs },
  band: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.greenTint,
  },
});
