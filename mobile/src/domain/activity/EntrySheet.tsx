import type { Activity } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, KeyValue, Sheet } from '@/components';
import { activityTexts } from '@/constants/texts/activity';
import { termTexts } from '@/constants/texts/terms';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { useFacts } from './use-facts';

interface Props {
  entry: Activity;
  onClose(): void;
}

/** An entry with nothing cut short. */
export function EntrySheet({
  entry: { action, userName, userEmail, details, createdAt },
  onClose,
}: Props): ReactElement {
  const t = useTexts(activityTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const facts = useFacts()(details);
  const id = details.transactionId;
  return (
    <Sheet
      open
      title={t.actions[action]}
      onClose={onClose}
      footer={
        id && (
          <Button
            kind="outline"
            label={t.openTransaction}
            to={{ screen: 'transactions', params: { id } }}
            onPress={onClose}
          />
        )
      }
    >
      <View>
        <KeyValue label={terms.user}>{userName ?? t.provider}</KeyValue>
        {!!userEmail && <KeyValue label={t.signedInAs}>{userEmail}</KeyValue>}
        <KeyValue label={terms.time}>{format.exactTime(createdAt)}</KeyValue>
        {facts.map(({ label, words }) => (
          <KeyValue key={label} label={label}>
            {words}
          </KeyValue>
        ))}
      </View>
    </Sheet>
  );
}
