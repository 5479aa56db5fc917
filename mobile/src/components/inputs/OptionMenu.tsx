import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { searchTexts } from '@/constants/texts/search';
import { namingDialog } from '@/lib/dialog-name';
import type { Option } from '@/lib/filters';
import { concealed, useLayout } from '@/lib/layout';
import { matches } from '@/lib/matching';
import { useTexts } from '@/lib/texts';
import { colors, radius, shadows, space } from '@/themes';
import { useOpenOverlays } from '../overlays/open-overlays';
import { Icon } from '../text/Icon';
import { Note } from '../text/Note';
import { Text } from '../text/Text';
import { SearchBox } from './SearchField';

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** The button that opens it. */
  trigger(open: () => void): ReactNode;
  style?: ViewProps['style'];
}

const MIN_WIDTH = 260;
const MAX_HEIGHT = 420;
/** A longer menu has a search box. */
const SEARCH_FROM = 11;

/** The library draws and places the list. Its own button has no role for screen readers, so ours stands over it. */
export function OptionMenu<Value extends string>({
  label,
  options,
  value,
  onChange,
  trigger,
  style,
}: Props<Value>): ReactElement {
  const t = useTexts(searchTexts);
  const anchor = useRef<View>(null);
  const dropdown = useRef<IDropdownRef>(null as never);
  const isOpen = useRef(false);
  const [{ above, ...place }, setPlace] = useState({ left: 0, width: MIN_WIDTH, above: false });
  const [search, setSearch] = useState('');
  // The library's part is costly to draw, so it is mounted by the first press.
  const [isMounted, setIsMounted] = useState(false);
  const window = useWindowDimensions();
  const { dense, control } = useLayout();
  const searchable = options.length >= SEARCH_FROM;
  const found = options.filter((option) => matches(search, option.label));

  const show = (): void => {
    anchor.current?.measureInWindow((x, y, anchorWidth, anchorHeight) => {
      const width = Math.max(anchorWidth, MIN_WIDTH);
      const below = window.height - y - anchorHeight;
      const left = Math.max(space.sm, Math.min(x, window.width - width - space.sm));
      setPlace({ width, left, above: below < Math.min(y, MAX_HEIGHT, options.length * control) });
    });
    dropdown.current.open();
  };
  const choose = (option: Option<Value> | undefined): void => {
    if (!option) return;
    dropdown.current.close();
    onChange(option.value);
  };

  // A rotation moves its button or takes it out of sight, so the menu closes, as the platform's own do.
  // So it does for a sheet, which a phone would draw under it.
  const overlays = useOpenOverlays();
  useEffect(() => dropdown.current?.close(), [window.width, overlays]);
  // A browser's window gets shorter under the on-screen keyboard.
  const follow = useEffectEvent(() => isOpen.current && show());
  useEffect(() => void follow(), [window.height]);
  const showFirst = useEffectEvent(show);
  useEffect(() => void (isMounted && showFirst()), [isMounted]);

  return (
    <View ref={anchor} collapsable={false} style={style}>
      {isMounted && (
        <View {...concealed(true, StyleSheet.absoluteFill)}>
          <Dropdown
            ref={dropdown}
            mode="auto"
            dropdownPosition={above ? 'top' : 'bottom'}
            data={found.map((option) => ({ ...option }))}
            labelField="label"
            valueField="value"
            onChange={choose}
            onFocus={() => (isOpen.current = true)}
            onBlur={() => {
              isOpen.current = false;
              setSearch('');
            }}
            search={searchable}
            renderInputSearch={() => (
              <View style={styles.search}>
                <SearchBox
                  label={t.search}
                  text={search}
                  onChangeText={setSearch}
                  onSubmitEditing={() => choose(found[0])}
                  autoFocus={dense}
                />
                {found.length === 0 && (
                  <Note role="status" align="center">
                    {t.nothingFound}
                  </Note>
                )}
              </View>
            )}
            autoScroll={false}
            inverted={false}
            maxHeight={MAX_HEIGHT}
            activeColor={colors.hover}
            style={styles.anchor}
            containerStyle={[styles.menu, place]}
            flatListProps={{
              role: 'menu',
              accessibilityLabel: label,
              initialNumToRender: options.length,
              CellRendererComponent: MenuItem,
            }}
            renderItem={(option: Option<Value>) => (
              <View
                ref={namingDialog(label)}
                style={[styles.option, { minHeight: control }, option.value === value && styles.chosen]}
              >
                <Text weight={option.value === value ? 'medium' : 'regular'} style={styles.label}>
                  {option.label}
                </Text>
                {option.value === value && <Icon name="checkmark" size={18} color={colors.green} />}
              </View>
            )}
          />
        </View>
      )}
      <Trigger render={trigger} open={isMounted ? show : () => setIsMounted(true)} />
    </View>
  );
}

function MenuItem({ children }: { children: ReactNode }): ReactElement {
  return <View role="menuitem">{children}</View>;
}

function Trigger({ render, open }: { render: (open: () => void) => ReactNode; open: () => void }): ReactNode {
  return render(open);
}

const styles = StyleSheet.create({
  anchor: { flex: 1 },
  menu: {
    marginVertical: space.xs,
    padding: space.xs,
    borderRadius: radius.input,
    borderColor: colors.line,
    boxShadow: shadows.floating,
  },
  search: { gap: space.md, padding: space.xs, paddingBottom: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.secondary,
  },
  chosen: { backgroundColor: colors.greenTint },
  label: { flex: 1 },
});
