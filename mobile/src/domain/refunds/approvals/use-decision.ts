import { useEffect, useRef, useState } from 'react';
import { approvalPageTexts } from '@/constants/texts/approval-pages';
import { isRefusal, isTransient } from '@/lib/api/errors';
import { invalidate } from '@/lib/api/query-client';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';

export interface Decision {
  isSending: boolean;
  /** Why it was refused, or that it is not known whether it was made. */
  failure: string | undefined;
  /** `work` sends the decision, and gives the words that tell of it. */
  send(work: () => Promise<string>): Promise<void>;
}

/** For a sheet that sends one decision. The user is told how it ended even if they have closed the sheet by then. */
export function useDecision(onDone: () => void): Decision {
  const t = useTexts(approvalPageTexts);
  const format = useFormat();
  const [shown, setShown] = useState<Omit<Decision, 'send'>>({ isSending: false, failure: undefined });
  const sheet = useRef({ isOpen: true, isSending: false });
  useEffect(() => {
    const { current } = sheet;
    current.isOpen = true;
    return () => void (current.isOpen = false);
  }, []);

  const send: Decision['send'] = async (work) => {
    if (sheet.current.isSending) return;
    sheet.current.isSending = true;
    setShown({ isSending: true, failure: undefined });
    try {
      toast.success(await work());
      await invalidate('GET /refund-approvals/:id');
      onDone();
    } catch (error) {
      const failure = isTransient(error) ? t.noReply : format.error(error);
      setShown({ isSending: false, failure });
      // These mean that the request or its payment has moved on, which closes the sheet.
      const closesSheet =
        !isTransient(error) && !isRefusal(error, 'wrong_password', 'locked', 'rate_limited');
      if (closesSheet || !sheet.current.isOpen) toast.error(failure);
    } finally {
      sheet.current.isSending = false;
    }
  };
  return { ...shown, send };
}
