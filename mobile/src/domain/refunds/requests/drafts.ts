import { create } from 'zustand';
import { useSession } from '@/lib/session';
import { changeStoredList, userStorage } from '@/lib/user-storage';

const STORAGE_KEY = 'refund-drafts';

/** A form that has not become a refund, as it was typed. Never the password. */
export interface Draft {
  transactionId: string;
  amount: string;
  reason: string;
  /** Stays as it was when the form was opened, until the user has acknowledged a change. */
  refundedAmountSeen: number;
}

/** Undefined until the user's have been read from the device. */
export const useDrafts = create<{ drafts: Draft[] | undefined }>(() => ({ drafts: undefined }));

function changeStored(change: (drafts: Draft[]) => Draft[]): Promise<Draft[]> {
  const userId = useSession.getState().user?.id;
  if (!userId) return Promise.resolve([]);
  // Without storage, a draft lasts until the app is closed.
  return changeStoredList(userStorage(userId, 'cache'), STORAGE_KEY, change).catch(() => []);
}

/** Holds the user's drafts until the returned function is called. */
export function openDrafts(): () => void {
  let isOpen = true;
  void changeStored((stored) => stored).then((drafts) => isOpen && useDrafts.setState({ drafts }));
  return () => {
    isOpen = false;
    useDrafts.setState({ drafts: undefined });
  };
}

function replaceDraft(transactionId: string, replacements: Draft[]): void {
  const change = (drafts: Draft[]): Draft[] => [
    ...drafts.filter((draft) => draft.transactionId !== transactionId),
    ...replacements,
  ];
  useDrafts.setState(({ drafts }) => ({ drafts: drafts && change(drafts) }));
  void changeStored(change);
}

export function saveDraft(draft: Draft): void {
  replaceDraft(draft.transactionId, [draft]);
}

export function forgetDraft(transactionId: string): void {
  replaceDraft(transactionId, []);
}
