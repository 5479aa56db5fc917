import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, CountBadge, Touchable, TwoLines } from '@/components';
import { navigationTexts } from '@/constants/texts/navigation';
import { termTexts } from '@/constants/texts/terms';
import { useLayout } from '@/lib/layout';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { radius, space } from '@/themes';
import { useMenuPlaces, useWaiting } from './menu-places';
import type { BarProps } from './MenuLink';
import { SidePanel } from './SidePanel';

interface Props extends BarProps {
  withName?: boolean;
}

/** The avatar, which opens the side panel. On a phone it carries the badges of the items that are only there. */
export function AccountButton({ state, withName }: Props): ReactElement {
  const t = useTexts(navigationTexts);
  const terms = useTexts(termTexts);
  const user = useUser();
  const { inPanel: items } = useMenuPlaces();
  const count = useWaiting(items);
  const waiting = useLayout().phone ? count : 0;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={waiting ? `${t.openPanel}, ${t.waiting(waiting)}` : t.openPanel}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Avatar name={user.name} />
        {withName && (
          <View style={styles.name}>
            <TwoLines title={user.name} subtitle={terms.roles[user.role]} />
          </View>
        )}
        <CountBadge count={waiting} style={styles.count} />
      </Touchable>
      {open && <SidePanel state={state} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    borderRadius: radius.button,
  },
  name: { flex: 1 },
  count: { position: 'absolute', top: 0, right: -space.xs },
});
