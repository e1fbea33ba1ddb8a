import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useProfile } from '@/api/profile';
import type { Device } from '@/api/types';
import { EmptyState, QueryFallback, Skeleton } from '@/components/states';
import { useDraftStore } from '@/stores/drafts';
import { GUTTER, space } from '@/theme';

import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { buildMessageRows } from './messageRows';
import { useMessageHistory, type Thread } from './queries';
import { useClipPlayer } from './useClipPlayback';

const SKELETON_BUBBLES = [
  { alignSelf: 'flex-start', width: '62%' },
  { alignSelf: 'flex-end', width: '74%' },
  { alignSelf: 'flex-start', width: '48%' },
  { alignSelf: 'flex-end', width: '62%' },
] as const;

export function ConversationSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      {SKELETON_BUBBLES.map((style, index) => (
        <View key={index} aria-hidden={index > 0} style={style}>
          <Skeleton heights={[48]} />
        </View>
      ))}
    </View>
  );
}

/** Holds what stands in for the messages. It scrolls when the keyboard leaves too little room. */
export function PlaceholderArea({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
      {children}
    </ScrollView>
  );
}

function getInvitationText(thread: Thread, device: Device): string {
  if (thread.kind === 'petFriend') return `Say hello to ${thread.title}'s owner, by voice or text.`;
  if (device.type === 'pet') return `Hold the microphone and talk. ${thread.title} hears you on the collar.`;
  return `Hold the microphone to talk, or type a message. ${thread.title} answers by voice from the watch.`;
}

export function Conversation({ thread, device }: { thread: Thread; device: Device }): ReactNode {
  const profile = useProfile();
  const history = useMessageHistory(thread.id);
  const player = useClipPlayer();
  const drafts = useDraftStore(useShallow((state) => state.drafts.filter(({ threadId }) => threadId === thread.id)));
  const userId = profile.data?.id;
  const messages = history.data?.items;
  const isGroup = thread.kind === 'deviceChat' && thread.memberIds.length > 1;
  const rows = useMemo(
    () => (userId ? buildMessageRows(messages ?? [], drafts, { userId, isGroup }) : []),
    [messages, drafts, userId, isGroup],
  );

  return (
    <>
      {rows.length > 0 ? (
        <MessageList thread={thread} rows={rows} nextCursor={history.data?.nextCursor ?? null} player={player} />
      ) : (
        <PlaceholderArea>
          {messages?.length === 0 ? (
            <EmptyState
              icon="chatbubble-ellipses"
              title="No messages yet"
              message={getInvitationText(thread, device)}
            />
          ) : (
            <QueryFallback query={messages ? profile : history} skeleton={<ConversationSkeleton />} />
          )}
        </PlaceholderArea>
      )}
      <Composer
        threadId={thread.id}
        acceptsText={thread.kind === 'petFriend' || device.capabilities.includes('text')}
        player={player}
      />
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, paddingHorizontal: GUTTER },
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: space.xl, paddingVertical: space.xl },
});
