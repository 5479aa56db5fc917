import type { ChatMessage } from '@merchant-payments/core/api';
import { Image } from 'expo-image';
import { type ComponentProps, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircledIcon, Touchable, TwoLines } from '@/components';
import type { IconName } from '@/constants/icons';
import { chatTexts } from '@/constants/texts/chat';
import { API_URL } from '@/lib/api/server';
import { tokens } from '@/lib/api/tokens';
import { download } from '@/lib/download';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { colors, radius, space } from '@/themes';

const WIDTH = 220;

interface CardProps extends ComponentProps<typeof Touchable> {
  icon: IconName;
  title: string;
  subtitle?: string;
}

function LinkCard({ icon, title, subtitle, ...touchable }: CardProps): ReactElement {
  return (
    <Touchable {...touchable} style={[styles.frame, styles.card]}>
      <CircledIcon name={icon} size={36} />
      <View style={styles.words}>
        <TwoLines title={title} subtitle={subtitle} />
      </View>
    </Touchable>
  );
}

export function PaymentLink({
  id,
  payment,
}: {
  id: string;
  payment: ChatMessage['transaction'];
}): ReactElement {
  const t = useTexts(chatTexts);
  const format = useFormat();
  return (
    <LinkCard
      icon="receipt-outline"
      title={payment?.orderId ?? t.payment}
      subtitle={payment ? format.money(payment.amount) : undefined}
      to={{ screen: 'transactions', params: { id } }}
    />
  );
}

interface AttachmentProps {
  url: string;
  attachment: NonNullable<ChatMessage['attachment']>;
}

/** A picture shows itself. A PDF, or a picture that cannot be loaded now, shows its name and size. */
export function AttachmentLink({ url, attachment }: AttachmentProps): ReactElement {
  const t = useTexts(chatTexts);
  const format = useFormat();
  const [hasFailed, setFailed] = useState(false);
  const token = tokens.access();
  const source = useMemo(
    () => ({ uri: addressOf(url), headers: { Authorization: `Bearer ${token}`, 'X-Background': '1' } }),
    [url, token],
  );
  const isImage = attachment.contentType.startsWith('image/');
  const file = {
    url: source.uri,
    fileName: attachment.name,
    mimeType: attachment.contentType,
    needsToken: true,
  };
  const opening = {
    'aria-label': t.open(attachment.name),
    onPress: () => download(file).catch((error) => toast.error(format.error(error))),
  };
  if (isImage && !hasFailed) {
    return (
      <Touchable {...opening} style={styles.frame}>
        <Image
          source={source}
          accessibilityLabel={attachment.name}
          cachePolicy="memory"
          onError={() => setFailed(true)}
          style={styles.image}
        />
      </Touchable>
    );
  }

  return (
    <LinkCard
      {...opening}
      icon={isImage ? 'image-outline' : 'document-text-outline'}
      title={attachment.name}
      subtitle={format.fileSize(attachment.sizeBytes)}
    />
  );
}

/** The attachment on the server that the app talks to, so that the token never goes to another host. */
function addressOf(attachmentUrl: string): string {
  return `${API_URL}/chat/attachments/${attachmentUrl.split('/').at(-1)}`;
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, maxWidth: '100%', borderRadius: radius.button, backgroundColor: colors.card },
  card: { minWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  words: { flex: 1 },
  image: { height: 0.75 * WIDTH, borderRadius: radius.button },
});
