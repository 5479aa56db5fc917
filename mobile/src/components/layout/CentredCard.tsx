import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, space } from '@/themes';
import { Logo } from '../branding/Logo';
import { Card } from '../cards/Card';
import { LanguagePicker } from '../inputs/LanguagePicker';
import { Text } from '../text/Text';
import { Scroller } from './Scroller';

interface Props {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Under the card. */
  footer?: ReactNode;
}

/** The page of every signed-out screen: the logo, one card, and the choice of language. */
export function CentredCard({ title, subtitle, children, footer }: Props): ReactElement {
  return (
    <SafeAreaView role="main" style={styles.page}>
      <Scroller contentContainerStyle={styles.centre}>
        <View style={styles.column}>
          <Logo size={48} withName />
          <Card style={styles.card}>
            <View style={styles.words}>
              <Text variant="title" heading={1}>
                {title}
              </Text>
              {!!subtitle && <Text color={colors.grey}>{subtitle}</Text>}
            </View>
            {children}
          </Card>
          {footer}
          <LanguagePicker />
        </View>
      </Scroller>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ground },
  centre: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  column: { width: '100%', maxWidth: 420, alignItems: 'center', gap: space.xl },
  card: { alignSelf: 'stretch', padding: space.xl, gap: space.lg },
  words: { gap: space.xs },
});
