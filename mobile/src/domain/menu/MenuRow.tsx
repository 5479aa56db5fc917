import type { MenuItem } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, IconButton, Text } from '@/components';
import { MENU_ICONS } from '@/constants/icons';
import { menuTexts } from '@/constants/texts/menu';
import { navigationTexts } from '@/constants/texts/navigation';
import { useLayout } from '@/lib/layout';
import { useTexts } from '@/lib/texts';
import { colors, shadows, size, space } from '@/themes';

interface Props {
  item: MenuItem;
  disabled: boolean;
  isDragged: boolean;
  onDrag(): void;
  onPin(): void;
  /** Absent at the end of the list that it would pass. */
  onMoveUp?(): void;
  onMoveDown?(): void;
}

export function MenuRow({
  item,
  disabled,
  isDragged,
  onDrag,
  onPin,
  onMoveUp,
  onMoveDown,
}: Props): ReactElement {
  const t = useTexts(menuTexts);
  const name = useTexts(navigationTexts).screens[item.key];
  const { phone } = useLayout();
  return (
    <View testID="menu-row" style={[styles.row, isDragged && styles.dragged]}>
      <Pressable
        testID="drag-handle"
        aria-hidden
        tabIndex={-1}
        disabled={disabled}
        onPressIn={onDrag}
        style={styles.handle}
      >
        <Icon name="reorder-two" size={22} />
      </Pressable>
      <View style={styles.name}>
        {!phone && <Icon name={MENU_ICONS[item.key].outline} color={colors.green} />}
        <Text weight="medium" style={styles.words}>
          {name}
        </Text>
      </View>
      <IconButton
        icon="chevron-up"
        label={t.moveUp(name)}
        color={colors.grey}
        disabled={disabled || !onMoveUp}
        onPress={onMoveUp}
      />
      <IconButton
        icon="chevron-down"
        label={t.moveDown(name)}
        color={colors.grey}
        disabled={disabled || !onMoveDown}
        onPress={onMoveDown}
      />
      <IconButton
        icon={item.pinned ? 'star' : 'star-outline'}
        label={t.pin(name)}
        role="checkbox"
        aria-checked={item.pinned}
        color={item.pinned ? colors.green : colors.grey}
        disabled={disabled}
        onPress={onPin}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.input,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  dragged: { backgroundColor: colors.greenTint, boxShadow: shadows.floating },
  handle: {
    width: size.touch,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    // Or a browser would take the touch as a scroll.
    ...(Platform.OS === 'web' && ({ touchAction: 'none', cursor: 'grab' } as unknown as ViewStyle)),
  },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
