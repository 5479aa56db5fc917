import { errorMessage } from '@merchant-payments/core';
import type { ChatMessage } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Text } from '@/components';
import type { IconName } from '@/constants/icons';
import { chatTexts } from '@/constants/texts/chat';
import { useFormat } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { colors, radius, space } from '@/themes';
import { AttachmentLink, PaymentLink } from './MessageLinks';
import { outbox, type Unsent } from './outbox';

export type ThreadEntry = ChatMessage | Unsent;

interface Props {
  message: ThreadEntry;
}

type Delivery = 'pending' | 'failed' | 'sent' | 'read';

const DELIVERY: Record<Delivery, { icon: IconName; color: string }> = {
  pending: { icon: 'time-outline', color: colors.amber },
  failed: { icon: 'alert-circle', color: colors.red },
  sent: { icon: 'checkmark', color: colors.grey },
  read: { icon: 'checkmark-done', color: colors.green },
};

export const isStored = (message: ThreadEntry): message is ChatMessage => 'id' in message;

function deliveryOf(message: ThreadEntry): Delivery {
  if (isStored(message)) return message.readAt ? 'read' : 'sent';
  return message.refusal ? 'failed' : 'pending';
}

function DeliveryMark({ delivery }: { delivery: Delivery }): ReactElement {
  const t = useTexts(chatTexts);
  const { icon, color } = DELIVERY[delivery];
  return (
    <>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color}>
        {t[delivery]}
      </Text>
    </>
  );
}

function Refused({ message }: { message: Unsent }): ReactElement | null {
  const t = useTexts(chatTexts);
  const language = useLanguage();
  const userId = useUser().id;
  if (!message.refusal) return null;
  return (
    <>
      <Text role="alert" variant="label" color={colors.red} align="right">
        {errorMessage(message.refusal, language)}
      </Text>
      <View style={styles.line}>
        <Button kind="plain" label={t.discard} onPress={() => outbox.remove(userId, message.clientId)} />
        <Button kind="outline" icon="refresh" label={t.retry} onPress={() => outbox.add(userId, message)} />
      </View>
    </>
  );
}

/** The unit's messages are at the right, a colleague's under their name, and the provider's are at the left. */
export function Message({ message }: Props): ReactElement {
  const t = useTexts(chatTexts);
  const format = useFormat();
  const userId = useUser().id;
  const stored = isStored(message) ? message : undefined;
  const isOurs = stored?.senderKind !== 'provider';
  const supportName = stored?.automatic ? t.automatic : t.support;
  const author = isOurs ? stored?.senderUserId !== userId && stored?.senderName : supportName;
  return (
    <View testID="message" style={[styles.message, isOurs && styles.ours]}>
      <View style={[styles.bubble, isOurs ? styles.ourBubble : styles.theirBubble]}>
        {!!author && (
          <Text variant="label" weight="bold" color={colors.deepGreen}>
            {author}
          </Text>
        )}
        {!!message.transactionId && <PaymentLink id={message.transactionId} payment={message.transaction} />}
        {!!message.attachmentUrl && message.attachment && (
          <AttachmentLink url={message.attachmentUrl} attachment={message.attachment} />
        )}
        {!!message.body && <Text selectable>{message.body}</Text>}
      </View>
      <View style={styles.line}>
        <Text variant="caption" color={colors.grey}>
          {format.time(message.sentAt)}
        </Text>
        {isOurs && <DeliveryMark delivery={deliveryOf(message)} />}
      </View>
      {!isStored(message) && <Refused message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  ours: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    gap: space.xs + space.xxs,
    padding: space.sm + space.xxs,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  ourBubble: { backgroundColor: colors.greenTint, borderBottomRightRadius: space.xs },
  theirBubble: { backgroundColor: colors.greyTint, borderBottomLeftRadius: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
