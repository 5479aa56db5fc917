import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, KeyValue, Text } from '@/components';
import { profileTexts } from '@/constants/texts/profile';
import { SignOutButton } from '@/domain/accounts/SignOutButton';
import { Rights } from '@/domain/users/Rights';
import { useCall } from '@/lib/api/hooks';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';

export function IdentityCard({ refundLimit }: { refundLimit: number | null | undefined }): ReactElement {
  const t = useTexts(profileTexts);
  const user = useUser();
  const unit = useCall('GET /unit').data;
  return (
    <Card>
      <View style={styles.head}>
        <Avatar name={user.name} size={56} />
        <View style={styles.words}>
          <Text variant="heading" heading={2}>
            {user.name}
          </Text>
          <Text color={colors.grey} selectable>
            {user.email}
          </Text>
        </View>
      </View>
      <View>
        <KeyValue label={t.unit}>{unit?.name ?? '–'}</KeyValue>
        <Rights user={user} refundLimit={refundLimit} />
      </View>
      <SignOutButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1 },
});
