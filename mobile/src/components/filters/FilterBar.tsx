import { Fragment, type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { filterTexts } from '@/constants/texts/filters';
import { useAddress } from '@/lib/address';
import { useLayout } from '@/lib/layout';
import { useTexts } from '@/lib/texts';
import { colors, radius, space } from '@/themes';
import { Button } from '../buttons/Button';
import { Chip } from '../buttons/Chip';
import { IconButton } from '../buttons/IconButton';
import { SearchField } from '../inputs/SearchField';
import { Sheet } from '../sheets/Sheet';
import { CountBadge } from '../text/CountBadge';
import { type Filter, type FilterControl, useFilterControls } from './filter-controls';

interface Props {
  /** The label of a search box for `q`. */
  search?: string;
  filters: readonly Filter[];
}

/** A phone's line has room for the search or this many chips, the sheet's button counting as one. */
const PHONE_CHIPS = 2;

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

/** A sheet on phones, chips under the search on tablets, and beside it on wide screens. */
export function FilterBar({ search, filters }: Props): ReactElement {
  const t = useTexts(filterTexts);
  const common = useTexts(commonTexts);
  const { phone, short, wide } = useLayout();
  const compact = phone || short;
  const [params, change] = useAddress();
  const [open, setOpen] = useState(false);
  const controls = useFilterControls(filters);
  const fitting = phone && controls.length > PHONE_CHIPS ? PHONE_CHIPS - 1 : PHONE_CHIPS;
  const chips = compact ? controls.slice(0, search ? 0 : fitting) : controls;
  const tucked = controls.slice(chips.length);
  const setIn = (some: FilterControl[]): FilterControl[] => some.filter((control) => control.summary);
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
      <View style={[styles.line, !compact && styles.wrapping]}>
        {!!search && (
          <View style={[styles.fill, !compact && { flexBasis: wide ? 260 : '100%' }]}>
            <SearchField label={search} value={params.q ?? ''} onSearch={(q) => change({ q })} />
          </View>
        )}
        {chips.length > 0 && (
          <View style={[styles.line, styles.chips, !compact && styles.wrapping]}>
            {chips.map((control, index) => (
              <Fragment key={index}>{control.chip}</Fragment>
            ))}
            {!compact && setIn(controls).length > 1 && (
              <Button kind="plain" label={t.clearAll} onPress={clearAll} />
            )}
          </View>
        )}
        {tucked.length > 0 && (
          <IconButton
            icon="options-outline"
            label={t.filters}
            color={colors.white}
            onPress={() => setOpen(true)}
            style={styles.opener}
            activeStyle={styles.openerActive}
          >
            <CountBadge count={setIn(tucked).length} color={colors.green} style={styles.count} />
          </IconButton>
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
  wrapping: { flexWrap: 'wrap' },
  chips: { flexShrink: 1 },
  fill: { flex: 1 },
  opener: { marginLeft: 'auto', borderRadius: radius.secondary, backgroundColor: colors.ink },
  openerActive: { backgroundColor: colors.deepGreen },
  count: { position: 'absolute', top: -space.xs, right: -space.xs },
});
