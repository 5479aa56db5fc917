import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, CircledIcon, Grid, Text, Touchable } from '@/components';
import { MENU_ICONS } from '@/constants/icons';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { navigationTexts } from '@/constants/texts/navigation';
import { useMenu } from '@/domain/menu/use-menu';
import { useWidth } from '@/lib/layout';
import { useTexts } from '@/lib/texts';
import { colors, radius, space } from '@/themes';

const SHORTCUT_WIDTH = 104;

/** All on one line if they fit, and otherwise on two of equal length. */
function columnsFor(count: number, width: number): number {
  return count * SHORTCUT_WIDTH <= width ? Math.max(count, 3) : Math.ceil(count / 2);
}

export function ShortcutsCard(): ReactElement {
  const t = useTexts(dashboardTexts);
  const { screens } = useTexts(navigationTexts);
  const [width, onLayout] = useWidth();
  const pinned = useMenu().filter((item) => item.pinned);
  const edit = (
    <Button
      kind="plain"
      label={t.editShortcuts}
      aria-label={`${t.editShortcuts}: ${t.shortcuts}`}
      to={{ screen: 'menu' }}
      style={styles.edit}
    />
  );
  return (
    <Card testID="shortcuts" title={t.shortcuts} action={edit} onLayout={onLayout} style={styles.card}>
      {pinned.length === 0 && <Text color={colors.grey}>{t.noShortcuts}</Text>}
      <Grid columns={columnsFor(pinned.length, width)} gap={space.sm}>
        {pinned.map(({ key }) => (
          <Touchable key={key} to={{ screen: key }} style={styles.shortcut}>
            <CircledIcon name={MENU_ICONS[key].outline} size={44} />
            <Text variant="label" weight="medium" align="center">
              {screens[key]}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  edit: { margin: -space.sm - space.xxs },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.lg,
    borderRadius: radius.input,
    backgroundColor: colors.ground,
  },
});
