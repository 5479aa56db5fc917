import { dayOf } from '@merchant-payments/core';
import type { ChatMessage } from '@merchant-payments/core/api';
import { focusManager } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef, useSyncExternalStore } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { Card, EmptyState, KeyboardAvoidingView, Loaded, Note, Screen, SkeletonRows } from '@/components';
import { chatTexts } from '@/constants/texts/chat';
import { commonTexts } from '@/constants/texts/common';
import { navigationTexts } from '@/constants/texts/navigation';
import { usePagedCall } from '@/lib/api/hooks';
import { useBranches } from '@/lib/branches';
import { today, useFormat } from '@/lib/format';
import { sendLive, useLive } from '@/lib/live/events';
import { useScreenActive } from '@/lib/screen-activity';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { Composer } from './Composer';
import { isStored, Message, type ThreadEntry } from './Message';
import { useOutbox } from './outbox';
import { ThreadStatus } from './ThreadStatus';

const onFocusChange = (notify: () => void): (() => void) => focusManager.subscribe(notify);

/** Replies count as read only while the thread is in front of the user. */
function useReadReceipts(messages: ChatMessage[]): void {
  const isInFront = useSyncExternalStore(onFocusChange, () => focusManager.isFocused());
  const isSeen = useScreenActive() && isInFront;
  const connected = useLive((live) => live.connected);
  const position = messages.find(({ senderKind, readAt }) => senderKind === 'provider' && !readAt)?.position;
  useEffect(() => {
    if (isSeen && connected && position) sendLive('read', { position });
  }, [isSeen, connected, position]);
}

function DayHeading({ sentAt }: { sentAt: string }): ReactElement {
  const common = useTexts(commonTexts);
  const format = useFormat();
  return (
    <View style={styles.day}>
      <Note weight="medium" align="center">
        {dayOf(sentAt) === today() ? common.today : format.day(dayOf(sentAt))}
      </Note>
    </View>
  );
}

export default function ChatScreen(): ReactElement {
  const t = useTexts(chatTexts);
  const { screens } = useTexts(navigationTexts);
  const user = useUser();
  const branch = useBranches().branchName(user.branchId);
  const list = useRef<FlatList<ThreadEntry>>(null);
  const thread = usePagedCall('GET /chat/messages');
  useReadReceipts(thread.items);

  const storedIds = new Set(
    thread.items.filter(({ senderUserId }) => senderUserId === user.id).map(({ clientId }) => clientId),
  );
  const unsent = useOutbox(user.id).filter(({ clientId }) => !storedIds.has(clientId));
  const newestFirst: ThreadEntry[] = [...unsent.reverse(), ...thread.items];

  const renderItem = ({ item, index }: { item: ThreadEntry; index: number }): ReactElement => {
    const before = newestFirst[index + 1];
    return (
      <View>
        {(!before || dayOf(before.sentAt) !== dayOf(item.sentAt)) && <DayHeading sentAt={item.sentAt} />}
        <Message message={item} />
      </View>
    );
  };

  return (
    <KeyboardAvoidingView
      {...(Platform.OS !== 'web' && { behavior: 'padding', automaticOffset: true })}
      style={styles.fill}
    >
      <Screen
        fixed
        narrow
        title={screens.chat}
        subtitle={user.branchId ? branch && t.branchThread(branch) : t.unitThread}
        query={thread}
      >
        <Card flush fill>
          {newestFirst.length === 0 ? (
            <View style={styles.empty}>
              <Loaded query={thread}>
                {() => <EmptyState icon="chatbubbles-outline" title={t.emptyTitle} hint={t.emptyHint} />}
              </Loaded>
            </View>
          ) : (
            <FlatList
              ref={list}
              inverted
              role="log"
              aria-label={t.thread}
              tabIndex={0}
              data={newestFirst}
              keyExtractor={(message) => (isStored(message) ? message.id : message.clientId)}
              renderItem={renderItem}
              onEndReached={() => thread.hasNextPage && !thread.isFetching && thread.fetchNextPage()}
              ListFooterComponent={thread.isFetchingNextPage ? <SkeletonRows count={1} /> : null}
              keyboardShouldPersistTaps="handled"
            />
          )}
          <ThreadStatus />
          <Composer onSent={() => list.current?.scrollToOffset({ offset: 0 })} />
        </Card>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  empty: { flex: 1, overflow: 'hidden' },
  day: { paddingTop: space.lg, paddingBottom: space.sm },
});
