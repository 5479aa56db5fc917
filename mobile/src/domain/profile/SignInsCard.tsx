import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Loaded, Note, Row, SkeletonRows, Text } from '@/components';
import { profileTexts } from '@/constants/texts/profile';
import { securityTexts } from '@/constants/texts/security';
import { useCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';

const SHOWN = 6;

export function SignInsCard(): ReactElement {
  const t = useTexts(profileTexts);
  const security = useTexts(securityTexts);
  const format = useFormat();
  const signIns = useCall('GET /me/sign-ins', { query: { limit: SHOWN } });
  return (
    <Card flush title={t.recentSignIns}>
      <Loaded query={signIns} skeleton={<SkeletonRows count={2} />}>
        {({ items }) =>
          items.map(({ id, action, details, createdAt }) => {
            const failed = action === 'sign_in_failed';
            return (
              <Row
                key={id}
                icon={failed ? 'close' : 'checkmark'}
                tone={failed ? 'negative' : 'positive'}
                title={details.device ?? t.unknownDevice}
                subtitle={
                  action === 'signed_in_with_recovery_code'
                    ? `${details.address} · ${security.withRecoveryCode}`
                    : details.address
                }
                value={
                  failed && (
                    <Text weight="medium" color={colors.red}>
                      {t.signInFailed}
                    </Text>
                  )
                }
                note={format.when(createdAt)}
              />
            );
          })
        }
      </Loaded>
      <View style={styles.note}>
        <Note>{t.notYou}</Note>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
