import { Image, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { commonTexts } from '@/constants/texts/common';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import { Text } from '../text/Text';

interface Props {
  size?: number;
  withName?: boolean;
}

export function Logo({ size = 32, withName }: Props): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <View style={styles.logo}>
      <View aria-hidden>
        <Image source={require('../../../assets/logo.png')} style={{ width: size, height: size }} />
      </View>
      {withName && (
        <Text
          variant={size > 40 ? 'heading' : 'subheading'}
          color={colors.deepGreen}
          maxFontSizeMultiplier={1.2}
        >
          {t.appName}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xxs },
});
