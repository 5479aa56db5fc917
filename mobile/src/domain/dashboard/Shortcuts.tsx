import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Button, cardSurface, CircledIcon, Grid, IconButton, Text, Touchable } from '@/components';
import { MENU_ICONS } from '@/constants/icons';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { navigationTexts } from '@/constants/texts/navigation';
import { useMenu } from '@/domain/menu/use-menu';
import { useRoom } from '@/lib/room';
import { useTexts } from '@/lib/texts';
import { colors, radius, size, space } from '@/themes';

/** What a shortcut needs with its name beside its icon, and under it. */
const WIDTHS = { beside: 160, under: 76 };

/** The screens that the user has pinned. With none, an invitation to pin some. */
export function Shortcuts(): ReactElement {
  const t = useTexts(dashboardTexts);
  const { screens } = useTexts(navigationTexts);
  const room = useRoom();
  const pinned = useMenu().filter((item) => item.pinned);
  if (pinned.length === 0) {
    return (
      <Button
        testID="shortcuts"
        kind="plain"
        icon="star-outline"
        label={t.noShortcuts}
        to={{ screen: 'menu' }}
      />
    );
  }
  const links = (style: ViewStyle, iconSize: number): ReactElement[] =>
    pinned.map(({ key }) => (
      <Touchable key={key} to={{ screen: key }} style={style}>
        <CircledIcon name={MENU_ICONS[key].outline} size={iconSize} />
        <Text variant="label" weight="medium" align="center">
          {screens[key]}
        </Text>
      </Touchable>
    ));
  if (pinned.length * WIDTHS.beside <= room - size.touch) {
    return (
      <View testID="shortcuts" role="group" aria-label={t.shortcuts} style={styles.line}>
        {links(styles.beside, 28)}
        <IconButton icon="star-outline" label={t.editShortcuts} color={colors.grey} to={{ screen: 'menu' }} />
      </View>
    );
  }
  const onOneLine = pinned.length * WIDTHS.under <= room;
  return (
    <View testID="shortcuts" role="group" aria-label={t.shortcuts} style={styles.card}>
      <Grid columns={onOneLine ? pinned.length : Math.ceil(pinned.length / 2)} gap={0}>
        {links(styles.under, 36)}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', maxWidth: '100%', gap: space.sm },
  beside: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.sm,
    minHeight: size.touch,
    paddingLeft: space.sm,
    paddingRight: space.lg,
    borderRadius: radius.input,
  },
  card: { ...cardSurface, width: '100%', padding: space.xs },
  under: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.input,
  },
});
