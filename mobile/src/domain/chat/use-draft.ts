import type { UploadedAttachment } from '@merchant-payments/core/api';
import { useEffect, useMemo, useState } from 'react';
import { useUser } from '@/lib/session';
import { userStorage } from '@/lib/user-storage';

const KEY = 'chat-draft';

export interface Draft {
  text: string;
  attachment?: UploadedAttachment;
}

const EMPTY: Draft = { text: '' };

/** The message being written. Like a pending one, it outlasts a restart and a time-out, but not a sign-out. */
export function useMessageDraft(): [draft: Draft, change: (changes: Partial<Draft>) => void] {
  const { id } = useUser();
  const storage = useMemo(() => userStorage(id, 'kept'), [id]);
  const [draft, setDraft] = useState<Draft>();

  useEffect(() => {
    void storage.getItem(KEY).then((stored) => stored && setDraft((typed) => typed ?? JSON.parse(stored)));
  }, [storage]);
  useEffect(() => {
    if (!draft) return;
    const isEmpty = !draft.text.trim() && !draft.attachment;
    // A device that cannot store it still has it on screen.
    (isEmpty ? storage.removeItem(KEY) : storage.setItem(KEY, JSON.stringify(draft))).catch(() => undefined);
  }, [storage, draft]);

  return [draft ?? EMPTY, (changes) => setDraft((latest = EMPTY) => ({ ...latest, ...changes }))];
}
