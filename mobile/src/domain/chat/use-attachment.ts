import type { UploadedAttachment } from '@merchant-payments/core/api';
import { useRef, useState } from 'react';
import { chatTexts } from '@/constants/texts/chat';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { BadFile, type PickedFile, upload } from './attachments';

interface Attaching {
  /** From the moment that the picker opens, since reading and shrinking a picture take a while too. */
  isAttaching: boolean;
  problem: string | undefined;
  choose(pick: () => Promise<PickedFile | undefined>): Promise<void>;
  cancel(): void;
}

/**
 * Gets the file of the message being written. It is uploaded when chosen, so a bad one is refused before anything is
 * sent. `onEnd` is given nothing if no file came of it.
 */
export function useAttachment(onEnd: (attachment: UploadedAttachment | undefined) => void): Attaching {
  const t = useTexts(chatTexts);
  const format = useFormat();
  const [isAttaching, setAttaching] = useState(false);
  const [error, setError] = useState<unknown>();
  const current = useRef<AbortController>(undefined);

  const end = (attachment?: UploadedAttachment, failure?: unknown): void => {
    setAttaching(false);
    setError(failure);
    onEnd(attachment);
  };

  const choose: Attaching['choose'] = async (pick) => {
    const { signal } = (current.current = new AbortController());
    setError(undefined);
    setAttaching(true);
    try {
      const file = await pick();
      const attachment = file && (await upload(file, signal));
      if (!signal.aborted) end(attachment);
    } catch (failure) {
      if (!signal.aborted) end(undefined, failure);
    }
  };

  const cancel = (): void => {
    current.current?.abort();
    end();
  };

  const problem = error instanceof BadFile ? t[error.problem] : error ? format.error(error) : undefined;
  return { isAttaching, problem, choose, cancel };
}
