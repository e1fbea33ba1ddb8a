import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { useIsScreenVisible } from '@/lib/useIsScreenVisible';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivity';
import { GUTTER, space, useTheme } from '@/theme';

import { MessageBubble } from './MessageBubble';
import type { MessageRow } from './messageRows';
import { useLoadOlderMessages, useMarkRead, type Thread } from './queries';
import type { ClipPlayer } from './useClipPlayback';

/** Within this distance of the newest message, the list follows new ones and marks them read. */
const FOLLOW_DISTANCE = 120;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

interface Props {
  thread: Thread;
  rows: MessageRow[];
  nextCursor: string | null;
  player: ClipPlayer;
}

function useReadMarker(thread: Thread, rows: MessageRow[], isAtNewest: boolean): void {
  const { mutate: markRead } = useMarkRead(thread.id);
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const newestId = rows.find(({ isDraft }) => !isDraft)?.id;
  const shouldMark = thread.unreadCount > 0 && isAtNewest && isVisible && isOnline;
  useEffect(() => {
    if (shouldMark && newestId) markRead(newestId);
  }, [shouldMark, newestId, markRead]);
}

/** The list is inverted, so it stays at the newest message when the keyboard opens or an older page arrives. */
export function MessageList({ thread, rows, nextCursor, player }: Props): ReactNode {
  const { colors } = useTheme();
  const now = useNow(60_000);
  const listRef = useRef<FlatList<MessageRow>>(null);
  const [isAtNewest, setIsAtNewest] = useState(true);
  const olderPage = useLoadOlderMessages(thread.id);
  const newestDraftId = rows[0]?.isDraft ? rows[0].id : undefined;
  useReadMarker(thread, rows, isAtNewest);

  useEffect(() => {
    if (newestDraftId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestDraftId]);

  function loadOlderPage(): void {
    if (nextCursor && !olderPage.isPending) olderPage.mutate(nextCursor);
  }

  const olderPageStatus = olderPage.isError ? (
    <Button label="Load earlier messages" variant="plain" icon="refresh" onPress={loadOlderPage} />
  ) : (
    <ActivityIndicator aria-label="Loading earlier messages" color={colors.textMuted} />
  );

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        extraData={now}
        renderItem={({ item }) => <MessageBubble threadId={thread.id} row={item} player={player} now={now} />}
        initialNumToRender={14}
        windowSize={9}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => setIsAtNewest(nativeEvent.contentOffset.y < FOLLOW_DISTANCE)}
        scrollEventThrottle={50}
        onEndReached={olderPage.isError ? undefined : loadOlderPage}
        onEndReachedThreshold={1.5}
        ListFooterComponent={nextCursor ? <View style={styles.olderPageStatus}>{olderPageStatus}</View> : null}
      />
      {!isAtNewest && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="arrow-down"
            label="Go to the newest message"
            color={thread.unreadCount > 0 ? 'accent' : 'text'}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  olderPageStatus: { minHeight: 56, justifyContent: 'center' },
  jumpButton: { position: 'absolute', right: GUTTER, bottom: space.md },
});
