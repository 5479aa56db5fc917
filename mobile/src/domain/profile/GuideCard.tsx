import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Card, Row } from '@/components';
import { profileTexts } from '@/constants/texts/profile';
import { SERVER_URL } from '@/lib/api/server';
import { useTexts } from '@/lib/texts';

export function GuideCard(): ReactElement {
  const t = useTexts(profileTexts);
  return (
    <Card flush>
      <Row
        icon="book-outline"
        title={t.guide}
        subtitle={t.guideHint}
        onPress={() => void Linking.openURL(`${SERVER_URL}/huong-dan.html`)}
      />
    </Card>
  );
}
