import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { namingDialog } from '@/lib/dialog-name';
import type { Option } from '@/lib/filters';
import { concealed } from '@/lib/layout';
import { colors, radius, shadows, size, space } from '@/themes';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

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

/** The library draws and places the list. Its own button has no role for screen readers, so ours stands over it. */
export function OptionMenu<Value extends string>({
  label,
  options,
  value,
  onChange,
  trigger,
  style,
}: Props<Value>): ReactElement {
  const anchor = useRef<View>(null);
  const dropdown = useRef<IDropdownRef>(null as never);
  const [place, setPlace] = useState({ left: 0, width: MIN_WIDTH });
  const window = useWindowDimensions();

  const open = (): void => {
    anchor.current?.measureInWindow((x, _y, anchorWidth) => {
      const width = Math.max(anchorWidth, MIN_WIDTH);
      setPlace({ width, left: Math.min(x, window.width - width - space.sm) });
    });
    dropdown.current.open();
  };

  return (
    <View ref={anchor} collapsable={false} style={style}>
      <View {...concealed(true, StyleSheet.absoluteFill)}>
        <Dropdown
          ref={dropdown}
          mode="auto"
          data={options.map((option) => ({ ...option }))}
          labelField="label"
          valueField="value"
          onChange={(option: Option<Value>) => onChange(option.value)}
          autoScroll={false}
          inverted={false}
          maxHeight={360}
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
            <View ref={namingDialog(label)} style={[styles.option, option.value === value && styles.chosen]}>
              <Text weight={option.value === value ? 'medium' : 'regular'} style={styles.label}>
                {option.label}
              </Text>
              {option.value === value && <Icon name="checkmark" size={18} color={colors.green} />}
            </View>
          )}
        />
      </View>
      <Trigger render={trigger} open={open} />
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
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.secondary,
  },
  chosen: { backgroundColor: colors.greenTint },
  label: { flex: 1 },
});
