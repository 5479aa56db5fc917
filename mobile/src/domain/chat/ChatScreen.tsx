import { dayOf } from '@merchant-payments/core';
import { focusManager } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import {
  Card,
  Chip,
  EmptyState,
  KeyboardAvoidingView,
  Loaded,
  Note,
  Screen,
  SkeletonRows,
} from '@/components';
import { chatTexts } from '@/constants/texts/chat';
import { commonTexts } from '@/constants/texts/common';
import { navigationTexts } from '@/constants/texts/navigation';
import { usePagedCall } from '@/lib/api/hooks';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { sendLive, useLive } from '@/lib/live/events';
import { useScreenActive } from '@/lib/screen-activity';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { today } from '@/lib/today';
import { shadows, space } from '@/themes';
import { Composer } from './Composer';
import { isStored, Message, type ThreadEntry } from './Message';
import { useOutbox } from './outbox';
import { ThreadStatus } from './ThreadStatus';

const onFocusChange = (notify: () => void): (() => void) => focusManager.subscribe(notify);

/** The list is upside down, so this is how far it can be scrolled back with the newest message still in sight. */
const NEWEST_IN_SIGHT = 24;

/** Replies count as read only while the end of the thread is in front of the user. */
function useReadReceipts(position: number | undefined, isAtNewest: boolean): void {
  const isInFront = useSyncExternalStore(onFocusChange, () => focusManager.isFocused());
  const isSeen = useScreenActive() && isInFront && isAtNewest;
  const connected = useLive((live) => live.connected);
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
  const [isAtNewest, setAtNewest] = useState(true);
  const unread = thread.items.filter(({ senderKind, readAt }) => senderKind === 'provider' && !readAt);
  useReadReceipts(unread[0]?.position, isAtNewest);
  const showNewest = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });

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
            <View style={styles.fill}>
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
                onScroll={({ nativeEvent }) => setAtNewest(nativeEvent.contentOffset.y <= NEWEST_IN_SIGHT)}
                maintainVisibleContentPosition={{
                  minIndexForVisible: 0,
                  autoscrollToTopThreshold: NEWEST_IN_SIGHT,
                }}
              />
              {!isAtNewest && (
                <Chip
                  icon="arrow-down"
                  label={unread.length > 0 ? t.newReplies(unread.length) : t.toNewest}
                  selected={unread.length > 0}
                  onPress={showNewest}
                  style={styles.jump}
                />
              )}
            </View>
          )}
          <ThreadStatus />
          <Composer onSent={showNewest} />
        </Card>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  empty: { flex: 1, overflow: 'hidden' },
  jump: { position: 'absolute', bottom: space.sm, alignSelf: 'center', boxShadow: shadows.floating },
  day: { paddingTop: space.lg, paddingBottom: space.sm },
});
