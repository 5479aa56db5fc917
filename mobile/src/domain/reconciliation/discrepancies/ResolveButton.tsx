import { MAX_NOTE_LENGTH } from '@merchant-payments/core';
import { type ReactElement, useState } from 'react';
import { Button, Notice, Sheet, TextField } from '@/components';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { useAction } from '@/lib/api/hooks';
import { useOnline } from '@/lib/connection';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';

interface Props {
  id: string;
}

const NOTE_HEIGHT = 110;

/** The note lives here and not in the sheet, so that closing the sheet loses nothing. */
export function ResolveButton({ id }: Props): ReactElement {
  const t = useTexts(discrepancyTexts);
  const format = useFormat();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const [note, setNote] = useState('');
  const [tried, setTried] = useState(false);
  const resolve = useAction('POST /discrepancies/:id/resolve', [
    'GET /recon',
    'GET /discrepancies/:id',
    'GET /discrepancies/open',
    'GET /transactions/:id',
  ]);
  const isBlank = note.trim() === '';

  const submit = (): void => {
    setTried(true);
    if (isBlank) return;
    // This button is gone by the time the call settles, and `mutate` would then drop its callbacks.
    resolve.mutateAsync({ params: { id }, body: { note } }).then(
      () => toast.success(t.wasResolved),
      () => undefined,
    );
  };

  return (
    <>
      <Button icon="checkmark" label={t.resolve} disabled={!online} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        title={t.resolve}
        onClose={() => setOpen(false)}
        footer={<Button label={t.markResolved} busy={resolve.isPending} onPress={submit} />}
      >
        <TextField
          multiline
          autoFocus
          height={NOTE_HEIGHT}
          label={t.note}
          placeholder={t.noteExample}
          hint={t.noteHint}
          error={tried && isBlank ? t.noteRequired : undefined}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={setNote}
        />
        {resolve.error && <Notice tone="negative" text={format.error(resolve.error)} />}
      </Sheet>
    </>
  );
}
