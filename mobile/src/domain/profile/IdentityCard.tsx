import { mayRefund } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, KeyValue, Text } from '@/components';
import { commonTexts } from '@/constants/texts/common';
import { profileTexts } from '@/constants/texts/profile';
import { termTexts } from '@/constants/texts/terms';
import { SignOutButton } from '@/domain/accounts/SignOutButton';
import { useCall } from '@/lib/api/hooks';
import { useBranches } from '@/lib/branches';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';

export function IdentityCard(): ReactElement {
  const t = useTexts(profileTexts);
  const common = useTexts(commonTexts);
  const terms = useTexts(termTexts);
  const user = useUser();
  const unit = useCall('GET /unit').data;
  const { scopeName } = useBranches();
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
        <KeyValue label={terms.role}>{terms.roles[user.role]}</KeyValue>
        <KeyValue label={t.unit}>{unit?.name ?? '–'}</KeyValue>
        <KeyValue label={terms.branch}>{scopeName(user.branchId)}</KeyValue>
        <KeyValue label={terms.mayRefund}>{mayRefund(user) ? common.yes : common.no}</KeyValue>
      </View>
      <SignOutButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1 },
});
