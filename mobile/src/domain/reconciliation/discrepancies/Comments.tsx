import type { DiscrepancyComment } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Note, Text } from '@/components';
import { caseTexts } from '@/constants/texts/discrepancy-cases';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';

interface Props {
  comments: DiscrepancyComment[];
}

export function Comments({ comments }: Props): ReactElement {
  const t = useTexts(caseTexts);
  const format = useFormat();
  return (
    <Card title={t.comments}>
      {comments.map(({ id, author, kind, body, createdAt }) => (
        <View key={id} testID="comment" style={[styles.comment, !author && styles.fromProvider]}>
          <Text weight="medium">{author?.name ?? t.provider}</Text>
          <Text selectable>{body}</Text>
          <Note>
            {[format.dateTime(createdAt), kind === 'closing' && t.closedWithNote].filter(Boolean).join(' · ')}
          </Note>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  comment: { gap: space.xxs, paddingLeft: space.md, borderLeftWidth: 2, borderColor: colors.lineStrong },
  fromProvider: { borderColor: colors.green },
});
