import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Recording } from '@/services/types';

import { addSessionEndListener } from './session';

export interface RecordedClip extends Recording {
  /** Bar heights from 0 to 1, for a waveform before the server has computed one. */
  levels: number[];
}

type DraftContent = { kind: 'text'; body: string } | { kind: 'voice'; clip: RecordedClip };

/** A message that the server has not confirmed. Its `id` becomes the message's, so a repeated upload is harmless. */
export interface Draft {
  id: string;
  threadId: string;
  ts: string;
  state: 'sending' | 'failed';
  content: DraftContent;
}

interface DraftState {
  /** In the order of sending. */
  drafts: Draft[];
  /** What is typed and not yet sent, by thread id. */
  composerTexts: Partial<Record<string, string>>;
}

const EMPTY_STATE: DraftState = { drafts: [], composerTexts: {} };

export const useDraftStore = create<DraftState>()(
  persist(() => EMPTY_STATE, { name: 'keepsight.drafts', version: 1, storage: createJSONStorage(() => AsyncStorage) }),
);

addSessionEndListener(() => useDraftStore.setState(EMPTY_STATE));

/** Returns the id that the message will have. */
export function queueDraft(threadId: string, content: DraftContent): string {
  const draft: Draft = { id: randomUUID(), threadId, ts: new Date().toISOString(), state: 'sending', content };
  useDraftStore.setState(({ drafts }) => ({ drafts: [...drafts, draft] }));
  return draft.id;
}

function updateDraft(draftId: string, changes: Partial<Draft>): void {
  useDraftStore.setState(({ drafts }) => ({
    drafts: drafts.map((draft) => (draft.id === draftId ? { ...draft, ...changes } : draft)),
  }));
}

export function failDraft(draftId: string): void {
  updateDraft(draftId, { state: 'failed' });
}

export function retryDraft(draftId: string): void {
  updateDraft(draftId, { state: 'sending', ts: new Date().toISOString() });
}

export function removeDraft(draftId: string): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draftId) }));
}

export function setComposerText(threadId: string, text: string): void {
  useDraftStore.setState(({ composerTexts }) => ({ composerTexts: { ...composerTexts, [threadId]: text } }));
}
