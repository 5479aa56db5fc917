import { MAX_MESSAGE_CHARACTERS } from '@merchant-payments/core';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, IconButton, Notice, Sheet } from '@/components';
import type { IconName } from '@/constants/icons';
import { chatTexts } from '@/constants/texts/chat';
import { useAddress } from '@/lib/address';
import { useFormat } from '@/lib/format';
import { randomKey } from '@/lib/random-key';
import { useUser } from '@/lib/session';
import { pickImage, pickPdf } from '@/lib/attachments';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { colors, space } from '@/themes';
import { type AttachKind, AttachTray } from './AttachTray';
import { MessageInput } from './MessageInput';
import { outbox } from './outbox';
import { PaymentPicker } from './PaymentPicker';
import { useAttachment } from './use-attachment';
import { useMessageDraft } from './use-draft';
import { useLinkedPayment } from './use-linked-payment';

interface Props {
  onSent(): void;
}

function Attached({
  icon,
  label,
  onRemove,
}: {
  icon: IconName;
  label: string;
  onRemove(): void;
}): ReactElement {
  const t = useTexts(chatTexts);
  return (
    <Chip
      selected
      icon={icon}
      trailingIcon="close"
      label={label}
      aria-label={t.remove(label)}
      onPress={onRemove}
    />
  );
}

export function Composer({ onSent }: Props): ReactElement {
  const t = useTexts(chatTexts);
  const format = useFormat();
  const userId = useUser().id;
  const [{ text, attachment = null }, changeDraft] = useMessageDraft();
  const [sendsWithFile, setSendsWithFile] = useState(false);
  const [showing, setShowing] = useState<'tray' | 'payments'>();
  const file = useAttachment((uploaded) => {
    changeDraft({ attachment: uploaded });
    if (!uploaded) setSendsWithFile(false);
  });
  const hasFile = !!attachment || file.isAttaching;
  const { transactionId, transaction, ...payment } = useLinkedPayment();
  // A reference that no payment has cannot be linked, so it goes in the text.
  const [{ reference }, change] = useAddress();
  const subject = reference && t.reference(reference);

  const body = [subject, text.trim()].filter(Boolean).join('\n');
  const isTooLong = body.length > MAX_MESSAGE_CHARACTERS;
  const canSend = !!(body || hasFile || transactionId) && !isTooLong;
  const problem = isTooLong
    ? t.tooLong(format.number(body.length), format.number(MAX_MESSAGE_CHARACTERS))
    : (file.problem ?? (payment.isUnknown ? t.unknownPayment : undefined));

  const send = async (): Promise<void> => {
    setSendsWithFile(canSend && file.isAttaching);
    if (!canSend || file.isAttaching) return;
    const content = { body, transactionId, transaction, attachment, attachmentUrl: attachment?.url ?? null };
    changeDraft({ text: '' });
    file.cancel();
    change({ transaction: undefined, reference: undefined });
    try {
      await outbox.add(userId, { ...content, clientId: randomKey(), sentAt: new Date().toISOString() });
      onSent();
    } catch {
      changeDraft({ text, attachment: attachment ?? undefined });
      toast.error(t.notQueued);
    }
  };

  // Send was pressed while the file was still on its way.
  const sendNow = useEffectEvent(send);
  useEffect(() => {
    if (!sendsWithFile || !attachment) return;
    const timer = setTimeout(() => void sendNow());
    return () => clearTimeout(timer);
  }, [sendsWithFile, attachment]);

  const attach = (kind: AttachKind): void => {
    setShowing(kind === 'payment' ? 'payments' : undefined);
    if (kind !== 'payment') void file.choose(kind === 'image' ? pickImage : pickPdf);
  };

  return (
    <View style={styles.composer}>
      {!!problem && <Notice tone="negative" text={problem} />}
      {!!(subject || transactionId || hasFile) && (
        <View style={styles.attached}>
          {!!subject && (
            <Attached
              icon="receipt-outline"
              label={subject}
              onRemove={() => change({ reference: undefined })}
            />
          )}
          {!!transactionId && (
            <Attached
              icon="receipt-outline"
              label={transaction ? `${transaction.orderId} · ${format.money(transaction.amount)}` : t.payment}
              onRemove={() => payment.link(undefined)}
            />
          )}
          {hasFile && (
            <Attached
              icon="attach"
              label={attachment?.name ?? (sendsWithFile ? t.sendingWithFile : t.attaching)}
              onRemove={file.cancel}
            />
          )}
        </View>
      )}
      {showing === 'tray' && <AttachTray hasFile={hasFile} hasPayment={!!transactionId} onChoose={attach} />}
      <View style={styles.line}>
        <IconButton
          icon={showing === 'tray' ? 'close' : 'add'}
          label={t.attach}
          aria-expanded={showing === 'tray'}
          onPress={() => setShowing(showing ? undefined : 'tray')}
        />
        <MessageInput value={text} onChange={(typed) => changeDraft({ text: typed })} onSend={send} />
        <IconButton
          icon="arrow-up"
          label={t.send}
          color={colors.white}
          disabled={!canSend}
          onPress={send}
          style={styles.send}
          activeStyle={styles.sendActive}
        />
      </View>
      <Sheet open={showing === 'payments'} title={t.choosePayment} onClose={() => setShowing(undefined)}>
        <PaymentPicker
          onPick={(id) => {
            payment.link(id);
            setShowing(undefined);
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: space.sm, padding: space.sm, borderTopWidth: 1, borderColor: colors.line },
  attached: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  send: { backgroundColor: colors.green },
  sendActive: { backgroundColor: colors.deepGreen },
});
