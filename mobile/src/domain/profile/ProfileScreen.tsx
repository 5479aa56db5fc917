import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, LanguagePicker, Screen } from '@/components';
import { commonTexts } from '@/constants/texts/common';
import { navigationTexts } from '@/constants/texts/navigation';
import { profileTexts } from '@/constants/texts/profile';
import { NotificationSettings } from '@/domain/notifications/NotificationSettings';
import { useCall } from '@/lib/api/hooks';
import { useLayout } from '@/lib/layout';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { DevicesCard } from './DevicesCard';
import { IdentityCard } from './IdentityCard';
import { SecurityCard } from './SecurityCard';
import { SignInsCard } from './SignInsCard';

export default function ProfileScreen(): ReactElement {
  const t = useTexts(profileTexts);
  const common = useTexts(commonTexts);
  const { screens } = useTexts(navigationTexts);
  const { wide } = useLayout();
  const account = useCall('GET /me');
  const column = [styles.stack, wide && styles.half];
  return (
    <Screen title={screens.profile} subtitle={t.subtitle} query={account} narrow={!wide}>
      <View style={[styles.stack, wide && styles.sideBySide]}>
        <View style={column}>
          <IdentityCard refundLimit={account.data?.refundLimit} />
          <SecurityCard account={account} />
          <NotificationSettings />
          <Card title={common.language}>
            <LanguagePicker />
          </Card>
        </View>
        <View style={column}>
          <DevicesCard />
          <SignInsCard />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  half: { flex: 1 },
});
