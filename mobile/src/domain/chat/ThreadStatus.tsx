import type { SenderKind } from '@merchant-payments/core/api';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Note } from '@/components';
import { chatTexts } from '@/constants/texts/chat';
import { useOnline } from '@/lib/connection';
import { useLive, useLiveEvent } from '@/lib/live/events';
import { useTexts } from '@/lib/texts';
import { space, typeScale } from '@/themes';

const TYPING_SHOWN_MS = 5000;

/** One line under the thread: who is typing, or that the socket is down although the device is online. */
export function ThreadStatus(): ReactElement {
  const t = useTexts(chatTexts);
  const online = useOnline();
  const connected = useLive((live) => live.connected);
  const [typist, setTypist] = useState<{ senderKind: SenderKind }>();
  useLiveEvent('typing', setTypist);
  useLiveEvent('message:new', ({ senderKind }) => senderKind === typist?.senderKind && setTypist(undefined));
  useEffect(() => {
    const timer = setTimeout(() => setTypist(undefined), TYPING_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [typist]);
  return (
    <View role="status" style={styles.status}>
      <Note>{online && !connected ? t.reconnecting : typist && t.typing[typist.senderKind]}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: typeScale.label.lineHeight + space.xs,
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
  },
});
