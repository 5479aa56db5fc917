import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { useLayout } from '@/lib/layout';
import { useRefresh } from '@/lib/refresh';
import { useRoom } from '@/lib/room';
import { useTexts } from '@/lib/texts';
import { colors, size, space } from '@/themes';
import { IconButton } from '../buttons/IconButton';
import type { Loadable } from '../feedback/Loaded';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Text } from '../text/Text';

export interface Props {
  title: string;
  subtitle?: string;
  /** `HeaderAction`s: at the right of the title, or under it where there is no room. */
  actions?: ReactNode;
  /** The screen's main data. It dates the offline banner, and gives the screen a way to refresh. */
  query?: Loadable;
}

function RefreshButton(): ReactElement {
  const t = useTexts(commonTexts);
  const { refreshing, onRefresh } = useRefresh();
  return (
    <IconButton
      icon={refreshing ? 'ellipsis-horizontal' : 'refresh'}
      label={t.refresh}
      color={colors.grey}
      aria-busy={refreshing}
      onPress={onRefresh}
    />
  );
}

/** From here the subtitle follows the title on its line, where rows are dense. */
const ONE_LINE_ROOM = { alone: 700, besideActions: 1000 };

export function ScreenHeader({ title, subtitle, actions, query }: Props): ReactElement {
  const { phone, short, dense } = useLayout();
  const room = useRoom();
  const narrow = room < size.phone + 2 * space.x5;
  const inLine = dense && room >= (actions ? ONE_LINE_ROOM.besideActions : ONE_LINE_ROOM.alone);
  const under = subtitle !== undefined && !short && (
    <Text variant={narrow ? 'label' : 'body'} color={colors.grey} style={styles.shrinking}>
      {subtitle || ' '}
    </Text>
  );
  return (
    <View style={styles.header}>
      <View>
        <View style={styles.line}>
          <View style={styles.wrapping}>
            <View style={styles.words}>
              <Text
                variant={phone || short || dense || narrow ? 'heading' : 'title'}
                heading={1}
                style={!inLine && styles.shrinking}
              >
                {title}
              </Text>
              {inLine && under}
            </View>
            {!!actions && <View style={styles.actions}>{actions}</View>}
          </View>
          {query && Platform.OS === 'web' && <RefreshButton />}
        </View>
        {!inLine && under}
      </View>
      <OfflineBanner query={query} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  wrapping: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  words: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 130,
    alignItems: 'center',
    gap: space.lg,
    minHeight: size.touch,
  },
  shrinking: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
});
