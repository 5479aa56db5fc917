import { ROLES } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { Card, DetailPane, Text, TwoLines } from '@/components';
import { termTexts } from '@/constants/texts/terms';
import { userTexts } from '@/constants/texts/users';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';

export function RolesPane(): ReactElement {
  const t = useTexts(userTexts);
  const terms = useTexts(termTexts);
  return (
    <DetailPane title={t.rolesTitle}>
      {ROLES.map((role) => (
        <Card key={role}>
          <TwoLines
            title={terms.roles[role]}
            subtitle={<Text color={colors.grey}>{t.roleHints[role]}</Text>}
          />
        </Card>
      ))}
    </DetailPane>
  );
}
