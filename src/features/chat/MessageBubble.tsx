import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatClockTime, formatDay } from '@/lib/time';
import { useIsOnline } from '@/stores/connectivity';
import { removeDraft, retryDraft } from '@/stores/drafts';
import { applyOpacity, defineStyles, GUTTER, MIN_TOUCH_SIZE, radii, space } from '@/theme';

import type { MessageRow } from './messageRows';
import { useRetryMessage } from './queries';
import type { ClipPlayer } from './useClipPlayback';
import { VoiceClip } from './VoiceClip';

const STATE_TEXTS = { sending: 'Sending…', sent: 'Sent', delivered: 'Delivered', failed: 'Not delivered' };

interface Props {
  threadId: string;
  row: MessageRow;
  player: ClipPlayer;
  now: number;
}

function FailureActions({ threadId, row }: Pick<Props, 'threadId' | 'row'>): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const retry = useRetryMessage();
  return (
    <View style={styles.actions}>
      {row.isDraft && (
        <Touchable aria-label="Delete unsent message" onPress={() => removeDraft(row.id)} style={styles.action}>
          <Text variant="caption" color="textMuted">
            Delete
          </Text>
        </Touchable>
      )}
      <Touchable
        disabled={!isOnline || retry.isPending}
        onPress={() => (row.isDraft ? retryDraft(row.id) : retry.mutate({ id: row.id, threadId }))}
        style={styles.action}
      >
        <Text variant="caption" color="danger">
          {row.isDraft ? 'Not sent' : STATE_TEXTS.failed} · Tap to retry
        </Text>
      </Touchable>
    </View>
  );
}

function MessageCaption({ row }: Pick<Props, 'row'>): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const stateText = row.state === 'sending' && !isOnline ? 'Waiting for connection' : STATE_TEXTS[row.state];
  return (
    <Text variant="caption" color="textMuted" style={styles.caption}>
      {[row.senderName, formatClockTime(row.ts), row.isOwn && stateText].filter(Boolean).join(' · ')}
    </Text>
  );
}

export const MessageBubble = memo(function MessageBubble({ threadId, row, player, now }: Props): ReactNode {
  const styles = useStyles();
  const { content, isOwn } = row;
  const bubbleStyle = [styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble];
  return (
    <View testID="message" style={[styles.row, isOwn && styles.ownRow]}>
      {row.isFirstOfDay && (
        <Text variant="overline" color="textMuted" style={styles.day}>
          {formatDay(row.ts, now)}
        </Text>
      )}
      {content.kind === 'voice' ? (
        <VoiceClip player={player} clip={content} style={[bubbleStyle, styles.voiceBubble]} />
      ) : (
        <View style={[bubbleStyle, styles.textBubble]}>
          <Text selectable>{content.body}</Text>
        </View>
      )}
      {isOwn && row.state === 'failed' ? (
        <FailureActions threadId={threadId} row={row} />
      ) : (
        <MessageCaption row={row} />
      )}
    </View>
  );
});

const useStyles = defineStyles((colors) => ({
  row: { alignItems: 'flex-start', paddingHorizontal: GUTTER },
  ownRow: { alignItems: 'flex-end' },
  day: { alignSelf: 'center', paddingTop: space.sm, paddingBottom: space.lg },
  bubble: { maxWidth: '80%', borderRadius: radii.card + 2 },
  ownBubble: { borderBottomRightRadius: 6, backgroundColor: applyOpacity(colors.accent, 0.26) },
  otherBubble: { borderBottomLeftRadius: 6, backgroundColor: colors.surfaceRaised },
  voiceBubble: { width: 236 },
  textBubble: { paddingHorizontal: 14, paddingVertical: 11 },
  caption: { paddingHorizontal: space.xs, paddingTop: 6, paddingBottom: 14 },
  actions: { flexDirection: 'row', gap: space.md },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: space.xs, paddingTop: 6 },
}));
