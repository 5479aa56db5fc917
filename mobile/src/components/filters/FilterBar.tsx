import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { filterTexts } from '@/constants/texts/filters';
import { useAddress } from '@/lib/address';
import { concealed, useLayout } from '@/lib/layout';
import { useRoom } from '@/lib/room';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import { Button } from '../buttons/Button';
import { Chip } from '../buttons/Chip';
import { SearchField } from '../inputs/SearchField';
import { Sheet } from '../sheets/Sheet';
import { CountBadge } from '../text/CountBadge';
import { type Filter, type FilterControl, useFilterControls } from './filter-controls';
import { useFitting } from './use-fitting';

interface Props {
  /** The label of a search box for `q`. */
  search?: string;
  filters: readonly Filter[];
  /** A button for the filtered list as a whole, at the end of the line. */
  action?: ReactNode;
}

const SEARCH_WIDTH = { least: 250, most: 420 };
const CLEAR_WIDTH = 110;

function SetFilters({ controls }: { controls: FilterControl[] }): ReactElement | null {
  const t = useTexts(filterTexts);
  const [, change] = useAddress();
  if (controls.length === 0) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.line}>
      {controls.map(({ summary = '', cleared }, index) => (
        <Chip
          key={index}
          selected
          label={summary}
          aria-label={t.remove(summary)}
          trailingIcon="close"
          onPress={() => change(cleared)}
        />
      ))}
    </ScrollView>
  );
}

/**
 * One line at any width: the search, the chips that fit, and a button for a sheet with all of them. A filter that is
 * set gets its place first, and if it has none it shows under the line, so that nothing narrows a list unseen.
 */
export function FilterBar({ search, filters, action }: Props): ReactElement {
  const t = useTexts(filterTexts);
  const common = useTexts(commonTexts);
  const { control: height } = useLayout();
  const [params, change] = useAddress();
  const [open, setOpen] = useState(false);
  const [actionWidth, setActionWidth] = useState(height);
  const controls = useFilterControls(filters);
  const setIn = (some: FilterControl[]): FilterControl[] => some.filter((control) => control.summary);
  const rank = (index: number): number => (controls[index]?.summary ? 0 : 1);
  const { fitting, roomLeft, measure } = useFitting({
    order: [...controls.keys()].sort((one, other) => rank(one) - rank(other)),
    room: useRoom() - (search ? SEARCH_WIDTH.least + space.sm : 0) - (action ? actionWidth + space.sm : 0),
    spare: height,
  });
  const tucked = controls.filter((_, index) => !fitting.includes(index));
  const close = (): void => setOpen(false);
  const clearAll = (): void => {
    change(Object.assign({}, ...controls.map((control) => control.cleared)));
    close();
  };

  const sheetButtons = (
    <View style={styles.line}>
      <Button kind="outline" label={t.clearAll} onPress={clearAll} />
      <Button label={common.done} onPress={close} style={styles.fill} />
    </View>
  );
  return (
    <View style={styles.bar}>
      <View testID="filters" style={styles.line}>
        {!!search && (
          <View style={[styles.fill, tucked.length === 0 && styles.search]}>
            <SearchField label={search} value={params.q ?? ''} onSearch={(q) => change({ q })} />
          </View>
        )}
        {controls.map((control, index) => (
          // One without a place stays mounted: it is measured, and a sheet that it opened outlasts a rotation.
          <View
            key={index}
            onLayout={measure(index)}
            {...concealed(!fitting.includes(index), !fitting.includes(index) && styles.tucked)}
          >
            {control.chip}
          </View>
        ))}
        {setIn(controls).length > 1 && roomLeft >= CLEAR_WIDTH && (
          <Button slim kind="plain" label={t.clearAll} onPress={clearAll} />
        )}
        {tucked.length > 0 && (
          <View style={styles.opener}>
            <Button
              slim
              iconOnly
              kind="outline"
              icon="options-outline"
              label={t.filters}
              onPress={() => setOpen(true)}
            />
            <CountBadge count={setIn(tucked).length} color={colors.green} onCorner />
          </View>
        )}
        {!!action && (
          <View
            style={tucked.length === 0 && styles.opener}
            onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)}
          >
            {action}
          </View>
        )}
      </View>
      <SetFilters controls={setIn(tucked)} />
      <Sheet open={open} title={t.filters} onClose={close} footer={sheetButtons}>
        {controls.map((control, index) => (
          <Fragment key={index}>{control.field}</Fragment>
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  line: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
  search: { maxWidth: SEARCH_WIDTH.most },
  tucked: { position: 'absolute' },
  opener: { marginLeft: 'auto' },
});
