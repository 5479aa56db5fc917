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
import { type Filter, useFilterControls } from './filter-controls';

interface Props {
  /** The label of a search box for `q`. */
  search?: string;
  filters: readonly Filter[];
}

/** A phone has room for this many chips on a line. More go into a sheet. */
const PHONE_CHIPS = 2;

/** A sheet on phones, chips under the search on tablets, and one line on wide screens. */
export function FilterBar({ search, filters }: Props): ReactElement {
  const t = useTexts(filterTexts);
  const common = useTexts(commonTexts);
  const { phone, wide } = useLayout();
  const [params, change] = useAddress();
  const [open, setOpen] = useState(false);
  const controls = useFilterControls(filters);
  const set = controls.filter((control) => control.summary);
  const inSheet = phone && (!!search || controls.length > PHONE_CHIPS);
  const close = (): void => setOpen(false);
  const clearAll = (): void => change(Object.assign({}, ...controls.map((control) => control.cleared)));

  return (
    <View style={styles.bar}>
      <View style={[styles.line, !phone && styles.wrapping]}>
        {!!search && (
          <View style={[styles.search, !phone && { flexBasis: wide ? 260 : '100%' }]}>
            <SearchField label={search} value={params.q ?? ''} onSearch={(q) => change({ q })} />
          </View>
        )}
        <View
          style={[styles.line, styles.chips, !phone && styles.wrapping, inSheet && !!search && styles.gone]}
        >
          {controls.map((control, index) => (
            <Fragment key={index}>{(!inSheet || (!search && index === 0)) && control.chip}</Fragment>
          ))}
          {!phone && set.length > 1 && <Button kind="plain" label={t.clearAll} onPress={clearAll} />}
        </View>
        {inSheet && (
          <IconButton
            icon="options-outline"
            label={t.filters}
            color={colors.white}
            onPress={() => setOpen(true)}
            style={styles.opener}
            activeStyle={styles.openerActive}
          >
            <CountBadge count={set.length} color={colors.green} style={styles.count} />
          </IconButton>
        )}
      </View>
      {inSheet && set.some((control) => search || control !== controls[0]) && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.line}>
          {set.map(({ summary = '', cleared }, index) =>
            search || set[index] !== controls[0] ? (
              <Chip
                key={index}
                selected
                label={summary}
                aria-label={t.remove(summary)}
                trailingIcon="close"
                onPress={() => change(cleared)}
              />
            ) : null,
          )}
        </ScrollView>
      )}
      <Sheet
        open={open}
        title={t.filters}
        onClose={close}
        footer={
          <View style={styles.line}>
            <Button
              kind="outline"
              label={t.clearAll}
              onPress={() => {
                clearAll();
                close();
              }}
            />
            <Button label={common.done} onPress={close} style={styles.search} />
          </View>
        }
      >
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
  gone: { display: 'none' },
  search: { flex: 1 },
  opener: { marginLeft: 'auto', borderRadius: radius.secondary, backgroundColor: colors.ink },
  openerActive: { backgroundColor: colors.deepGreen },
  count: { position: 'absolute', top: -space.xs, right: -space.xs },
});
