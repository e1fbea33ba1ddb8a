import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { usePermission } from '@/components/permissions';
import { useStopWhenHidden } from '@/lib/useStopWhenHidden';
import { useServices } from '@/services/ServicesProvider';
import type { RecordedClip } from '@/stores/drafts';

import { createClipRecorder, type ClipRecorderState } from './clipRecorder';

/**
 * Records clips of 1 to 60 s for RecordButton and RecordingBar. It asks for the microphone permission, and releases
 * the microphone when the screen or the app leaves the foreground. The caller renders ten times a second meanwhile.
 */
export function useClipRecorder(onRecorded: (clip: RecordedClip) => void): ClipRecorderState {
  const { audioRecorder } = useServices();
  const requestPermission = usePermission('microphone').request;
  const [store] = useState(() => createClipRecorder(audioRecorder, { requestPermission, onRecorded }));
  const state = useStore(store);
  const { interrupt, setCallbacks } = state;

  useEffect(() => setCallbacks({ requestPermission, onRecorded }));
  useStopWhenHidden(interrupt);
  return state;
}
