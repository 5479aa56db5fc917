import type { MenuKey } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, IconButton, LanguagePicker, Note, Overlay, Text } from '@/components';
import { commonTexts } from '@/constants/texts/common';
import { navigationTexts } from '@/constants/texts/navigation';
import { termTexts } from '@/constants/texts/terms';
import { SignOutButton } from '@/domain/accounts/SignOutButton';
import { openGuide } from '@/lib/guide';
import { useLayout } from '@/lib/layout';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { colors, shadows, space } from '@/themes';
import { type BarProps, MenuButton, MenuLink } from './MenuLink';

interface Props extends BarProps {
  items: MenuKey[];
  onClose(): void;
}

const WIDTH = 310;
const GUIDE_ICONS = { filled: 'book-outline', outline: 'book-outline' } as const;

export function SidePanel({ state, items, onClose }: Props): ReactElement {
  const t = useTexts(navigationTexts);
  const common = useTexts(commonTexts);
  const terms = useTexts(termTexts);
  const user = useUser();
  const { phone } = useLayout();
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <Overlay label={t.openPanel} onClose={onClose}>
      {/* It opens on the avatar's side. */}
      <View style={[styles.scrim, { flexDirection: phone ? 'row-reverse' : 'row' }]}>
        <View
          style={[
            styles.panel,
            { width: WIDTH + left, paddingTop: top, paddingBottom: bottom, paddingLeft: left },
          ]}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <View style={styles.head}>
              <Avatar name={user.name} size={48} />
              <View style={styles.fill}>
                <Text variant="subheading">{user.name}</Text>
                <Note>{terms.roles[user.role]}</Note>
              </View>
              <IconButton icon="close" label={common.close} color={colors.grey} onPress={onClose} />
            </View>
            <View style={styles.items}>
              {items.map((key) => (
                <MenuLink key={key} state={state} item={key} shape="line" onPress={onClose} />
              ))}
              <MenuButton shape="line" name={common.guide} icons={GUIDE_ICONS} onPress={openGuide} />
            </View>
            <LanguagePicker />
            <SignOutButton />
          </ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: { maxWidth: '88%', backgroundColor: colors.card, boxShadow: shadows.floating },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  items: { flexGrow: 1, gap: space.xxs, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
  fill: { flex: 1 },
});
