import { useEffect, useEffectEvent, useState } from 'react';

const PAUSE_MS = 250;

/** Text that is passed on once typing pauses, and that follows `value` when something else changes it. */
export function useDraft(
  value: string,
  onSettle: (text: string) => void,
): [text: string, setText: (text: string) => void] {
  const [draft, setDraft] = useState({ text: value, seen: value, sent: value });
  if (value !== draft.seen)
    setDraft({ text: value === draft.sent ? draft.text : value, seen: value, sent: value });

  const settle = useEffectEvent(() => {
    setDraft((latest) => ({ ...latest, sent: draft.text }));
    onSettle(draft.text);
  });
  useEffect(() => {
    if (draft.text === draft.sent) return;
    const timer = setTimeout(() => settle(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft.text, draft.sent]);

  return [draft.text, (text) => setDraft((latest) => ({ ...latest, text }))];
}
