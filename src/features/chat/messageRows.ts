import { isSameDay } from 'date-fns';

import type { Message } from '@/api/types';
import type { Draft } from '@/stores/drafts';

import type { ClipSource } from './useClipPlayback';

const MAX_PEAK = 100;

type VoiceContent = { kind: 'voice'; levels: number[] } & ClipSource;

/** A stored message or a draft, as the list shows it. */
export interface MessageRow {
  id: string;
  ts: string;
  isOwn: boolean;
  isDraft: boolean;
  /** Null where the header already names the sender. */
  senderName: string | null;
  state: Message['state'] | Draft['state'];
  content: { kind: 'text'; body: string } | VoiceContent;
  isFirstOfDay: boolean;
}

type RowFields = Omit<MessageRow, 'isFirstOfDay'>;

function convertDraft({ id, ts, state, content }: Draft): RowFields {
  const rowContent = content.kind === 'text' ? content : { kind: content.kind, ...content.clip };
  return { id, ts, state, isOwn: true, isDraft: true, senderName: null, content: rowContent };
}

function convertMessage(message: Message, userId: string, isGroup: boolean): RowFields {
  const { id, ts, state, senderId, audioUrl, durationMs, peaks, body } = message;
  const isOwn = senderId === userId;
  const content: MessageRow['content'] = audioUrl
    ? {
        kind: 'voice',
        uri: audioUrl,
        durationMs: durationMs ?? 0,
        levels: (peaks ?? []).map((peak) => peak / MAX_PEAK),
      }
    : { kind: 'text', body: body ?? '' };
  return { id, ts, state, isOwn, isDraft: false, senderName: isGroup && !isOwn ? message.senderName : null, content };
}

/** `messages` and the result are newest first. A draft that the server already has appears once. */
export function buildMessageRows(
  messages: readonly Message[],
  drafts: readonly Draft[],
  { userId, isGroup }: { userId: string; isGroup: boolean },
): MessageRow[] {
  const storedIds = new Set(messages.map(({ id }) => id));
  const draftRows = drafts.filter(({ id }) => !storedIds.has(id)).map(convertDraft);
  const rows = [...draftRows.reverse(), ...messages.map((message) => convertMessage(message, userId, isGroup))];
  return rows.map((row, index) => {
    const olderRow = rows[index + 1];
    return { ...row, isFirstOfDay: !olderRow || !isSameDay(olderRow.ts, row.ts) };
  });
}
