import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { useLayout } from '@/lib/layout';
import { useRefresh } from '@/lib/refresh';
import { useTexts } from '@/lib/texts';
import { colors, size, space } from '@/themes';
import { IconButton } from '../buttons/IconButton';
import type { Loadable } from '../feedback/Loaded';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Text } from '../text/Text';

export interface Props {
  title: string;
  subtitle?: string;
  /** At the right of the title, or under it where there is no room. */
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

export function ScreenHeader({ title, subtitle, actions, query }: Props): ReactElement {
  const { phone, short } = useLayout();
  return (
    <View style={styles.header}>
      <View style={styles.line}>
        <View style={styles.wrapping}>
          <View style={styles.words}>
            <Text variant={phone || short ? 'heading' : 'title'} heading={1}>
              {title}
            </Text>
            {subtitle !== undefined && !short && (
              <Text variant={phone ? 'label' : 'body'} color={colors.grey}>
                {subtitle || ' '}
              </Text>
            )}
          </View>
          {!!actions && <View style={styles.actions}>{actions}</View>}
        </View>
        {query && Platform.OS === 'web' && <RefreshButton />}
      </View>
      <OfflineBanner asOfMs={query?.dataUpdatedAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  wrapping: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160, justifyContent: 'center', minHeight: size.touch },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
});
