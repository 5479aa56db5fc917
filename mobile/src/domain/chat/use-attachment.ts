import type { UploadedAttachment } from '@merchant-payments/core/api';
import { useRef, useState } from 'react';
import { chatTexts } from '@/constants/texts/chat';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { BadFile, type PickedFile, upload } from './attachments';

interface Attaching {
  attachment: UploadedAttachment | undefined;
  isUploading: boolean;
  problem: string | undefined;
  choose(pick: () => Promise<PickedFile | undefined>): Promise<void>;
  clear(): void;
}

/** The file of the message being written. It is uploaded when chosen, so a bad one is refused before anything is sent. */
export function useAttachment(): Attaching {
  const t = useTexts(chatTexts);
  const format = useFormat();
  const [attachment, setAttachment] = useState<UploadedAttachment>();
  const [isUploading, setUploading] = useState(false);
  const [error, setError] = useState<unknown>();
  const current = useRef<AbortController>(undefined);

  const choose: Attaching['choose'] = async (pick) => {
    const { signal } = (current.current = new AbortController());
    setError(undefined);
    try {
      const file = await pick();
      if (!file) return;
      setUploading(true);
      setAttachment(await upload(file, signal));
    } catch (failure) {
      if (!signal.aborted) setError(failure);
    } finally {
      setUploading(false);
    }
  };

  const clear = (): void => {
    current.current?.abort();
    setAttachment(undefined);
    setError(undefined);
  };

  const problem = error instanceof BadFile ? t[error.problem] : error ? format.error(error) : undefined;
  return { attachment, isUploading, problem, choose, clear };
}
