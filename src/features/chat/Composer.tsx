import { useEffect, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { MAX_FONT_MULTIPLIER, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/stores/connectivity';
import { queueDraft, setComposerText, useDraftStore } from '@/stores/drafts';
import { defineStyles, fontFamilies, GUTTER, radii, space, useTheme } from '@/theme';

import { RecordButton } from './RecordButton';
import { MicrophoneBanner, RecordingBar, RecordingHint } from './RecordingBar';
import type { ClipPlayer } from './useClipPlayback';
import { useClipRecorder } from './useClipRecorder';

const MAX_BODY_LENGTH = 1000;
const CONTROL_HEIGHT = 48;

interface Props {
  threadId: string;
  acceptsText: boolean;
  player: ClipPlayer;
}

function getIdleHint(characterCount: number, isOnline: boolean, acceptsText: boolean): string {
  if (!isOnline) return acceptsText ? "Text is sent when you're back online" : "You can record when you're back online";
  return characterCount > 0 ? `${characterCount} of ${MAX_BODY_LENGTH} characters` : 'Hold to record, up to 60 s';
}

export function Composer({ threadId, acceptsText, player }: Props): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const isOnline = useIsOnline();
  const text = useDraftStore(({ composerTexts }) => composerTexts[threadId] ?? '');
  const recorder = useClipRecorder((clip) => queueDraft(threadId, { kind: 'voice', clip }));
  const isRecording = recorder.status !== 'idle';
  const body = text.trim();
  const characterCount = [...body].length;

  useEffect(() => {
    if (isRecording) player.store.getState().stop();
  }, [isRecording, player]);

  function sendText(): void {
    queueDraft(threadId, { kind: 'text', body });
    setComposerText(threadId, '');
  }

  return (
    <View style={styles.composer}>
      <MicrophoneBanner />
      <View style={styles.controls}>
        <View style={styles.field}>
          {acceptsText ? (
            <TextInput
              aria-label="Message"
              aria-hidden={isRecording}
              placeholder="Message"
              multiline
              value={text}
              onChangeText={(newText) => setComposerText(threadId, newText)}
              keyboardAppearance={scheme}
              maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
              placeholderTextColor={colors.textMuted}
              selectionColor={colors.accent}
              style={[styles.input, !text && styles.emptyInput, isRecording && styles.hidden]}
            />
          ) : (
            <Text color="textMuted" style={[styles.voiceOnlyNote, isRecording && styles.hidden]}>
              A collar plays voice only
            </Text>
          )}
          {/* It covers the input instead of replacing it, so that the keyboard does not close under the finger. */}
          {isRecording && (
            <View style={styles.recordingBar}>
              <RecordingBar recorder={recorder} />
            </View>
          )}
        </View>
        {body && !isRecording ? (
          <Touchable
            aria-label="Send"
            haptic="press"
            disabled={characterCount > MAX_BODY_LENGTH}
            onPress={sendText}
            style={styles.roundButton}
          >
            <Icon name="arrow-up" size={22} color="onAccent" />
          </Touchable>
        ) : (
          <RecordButton recorder={recorder} isDisabled={!isOnline} style={styles.roundButton}>
            <Icon name={isRecording && recorder.mode === 'tap' ? 'arrow-up' : 'mic'} size={22} color="onAccent" />
          </RecordButton>
        )}
      </View>
      {characterCount > MAX_BODY_LENGTH ? (
        <Text role="alert" variant="caption" color="danger" isCentered>
          Too long: {characterCount} of {MAX_BODY_LENGTH} characters
        </Text>
      ) : (
        <RecordingHint recorder={recorder} idleText={getIdleHint(characterCount, isOnline, acceptsText)} />
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  composer: {
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  field: { flex: 1, minHeight: CONTROL_HEIGHT, justifyContent: 'center' },
  input: {
    minHeight: CONTROL_HEIGHT,
    maxHeight: 128,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.md,
    borderRadius: CONTROL_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.border,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    lineHeight: 22,
  },
  emptyInput: { height: CONTROL_HEIGHT, paddingBottom: 0 },
  voiceOnlyNote: { paddingLeft: space.xs },
  hidden: { opacity: 0 },
  recordingBar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  roundButton: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
