import type { UploadedAttachment } from '@merchant-payments/core/api';
import { useRef, useState } from 'react';
import { type PickedFile, upload, useUploadProblem } from '@/lib/attachments';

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
      const attachment = file && (await upload<UploadedAttachment>('/chat/attachments', file, signal));
      if (!signal.aborted) end(attachment);
    } catch (failure) {
      if (!signal.aborted) end(undefined, failure);
    }
  };

  const cancel = (): void => {
    current.current?.abort();
    end();
  };

  return { isAttaching, problem: useUploadProblem(error), choose, cancel };
}
