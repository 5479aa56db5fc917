import { create } from 'zustand';
import { useUser } from '@/lib/session';

/** By user and chargeback. It outlives the pane, and a session that ends while someone looks for a receipt. */
const useDrafts = create<Record<string, string>>(() => ({}));

export function useDefenceDraft(chargebackId: string): [text: string, setText: (text: string) => void] {
  const key = `${useUser().id} ${chargebackId}`;
  return [useDrafts((drafts) => drafts[key] ?? ''), (text) => useDrafts.setState({ [key]: text })];
}
