import { MAX_NOTE_LENGTH } from '@merchant-payments/core';
import { type ReactElement, useRef, useState } from 'react';
import { Button, Notice, Sheet, TextField } from '@/components';
import { caseTexts } from '@/constants/texts/discrepancy-cases';
import { useAction } from '@/lib/api/hooks';
import { useOnline } from '@/lib/connection';
import { useFormat } from '@/lib/format';
import { randomKey } from '@/lib/random-key';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';

export type RemarkPurpose = 'comment' | 'resolve';

interface Props {
  /** Undefined while the sheet is closed. Keep it mounted, and closing it loses no text. */
  purpose: RemarkPurpose | undefined;
  ids: string[];
  /** None of them is open any more, so a note has become a comment. */
  isResolved?: boolean;
  /** What a comment will do. */
  effect?: 'sends' | 'reopens' | 'ended';
  onClose(): void;
  onDone?(): void;
}

const TEXT_HEIGHT = 110;
const RELOADED = ['GET /recon', 'GET /discrepancies/:id'] as const;

/** Takes a comment or a resolving note, for one discrepancy or several. */
export function RemarkSheet({
  purpose,
  ids,
  isResolved,
  effect = 'sends',
  onClose,
  onDone,
}: Props): ReactElement {
  const t = useTexts(caseTexts);
  const format = useFormat();
  const online = useOnline();
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  // The same text keeps its key, so that sending it again after a lost reply adds it once.
  const sent = useRef({ body: '', key: '' });
  const comment = useAction('POST /discrepancies/comments', [...RELOADED]);
  const resolve = useAction('POST /discrepancies/resolve', [...RELOADED]);
  const wasRefused = resolve.data?.closed.length === 0;
  const isOvertaken = purpose === 'resolve' && (wasRefused || (!!isResolved && !resolve.isPending));
  const isNote = purpose === 'resolve' && !isOvertaken;
  const action = isNote ? resolve : comment;
  const body = text.trim();

  const close = (): void => {
    if (!resolve.isPending) resolve.reset();
    setTried(false);
    onClose();
  };
  const finish = (...words: (string | false)[]): void => {
    toast.success(words.filter(Boolean).join('. '));
    setText('');
    sent.current = { body: '', key: '' };
    close();
    onDone?.();
  };
  const submit = (): void => {
    setTried(true);
    if (body === '') return;
    if (isNote) {
      return resolve.mutate(
        { body: { ids, note: body } },
        {
          onSuccess: ({ closed, skipped }) => {
            if (closed.length > 0)
              finish(t.wasResolved(closed.length), skipped.length > 0 && t.wereSkipped(skipped.length));
          },
        },
      );
    }
    if (sent.current.body !== body) sent.current = { body, key: randomKey() };
    comment.mutate(
      { headers: { 'idempotency-key': sent.current.key }, body: { ids, body } },
      { onSuccess: () => finish(t.wasSent(ids.length)) },
    );
  };

  const titles = {
    resolve: ids.length > 1 ? t.resolveSeveral(ids.length) : t.resolve,
    comment: ids.length > 1 ? t.sendSeveral(ids.length) : isResolved ? t.addComment : t.send,
  };
  const words = isNote
    ? { label: t.note, placeholder: t.noteExample, hint: t.noteHint }
    : { label: t.comment, placeholder: t.commentExample, hint: t.commentHints[effect] };
  const submitLabel = isNote ? t.markResolved : isOvertaken ? t.addAsComment : t.sendNow;
  return (
    <Sheet
      open={purpose !== undefined}
      title={titles[purpose ?? 'comment']}
      onClose={close}
      footer={<Button label={submitLabel} disabled={!online} busy={action.isPending} onPress={submit} />}
    >
      {isOvertaken && <Notice tone="warning" text={t.overtaken} />}
      <TextField
        multiline
        autoFocus
        height={TEXT_HEIGHT}
        {...words}
        error={tried && body === '' ? (isNote ? t.noteRequired : t.commentRequired) : undefined}
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {action.error && <Notice tone="negative" text={format.error(action.error)} />}
    </Sheet>
  );
}
