import type { Message } from '@/api/types';
import type { Thread } from '@/features/chat/queries';

import { mockRoute } from './mockApi';

export function createThread(fields: Partial<Thread> = {}): Thread {
  return {
    id: 'thread-1',
    kind: 'deviceChat',
    deviceId: 'watch-1',
    peerDeviceId: null,
    title: 'Mila',
    memberIds: ['user-1'],
    unreadCount: 0,
    lastMessage: null,
    ...fields,
  };
}

/** A text from the signed-in user. Its id follows its `sequence`. */
export function createMessage(fields: Partial<Message> = {}): Message {
  const { sequence = 1 } = fields;
  return {
    id: `message-${sequence}`,
    threadId: 'thread-1',
    sequence,
    senderId: 'user-1',
    senderName: 'Anna',
    kind: 'text',
    body: `Text ${sequence}`,
    audioUrl: null,
    durationS: null,
    durationMs: null,
    peaks: null,
    ts: '2027-01-11T07:55:00Z',
    state: 'sent',
    ...fields,
  };
}

/** A clip of 7 s from the watch. */
export function createVoiceMessage(fields: Partial<Message> = {}): Message {
  return createMessage({
    senderId: null,
    senderName: 'Mila',
    kind: 'voice',
    body: null,
    audioUrl: `/threads/thread-1/messages/message-${fields.sequence ?? 1}/audio`,
    durationS: 7,
    durationMs: 7000,
    peaks: [10, 100, 40],
    state: 'delivered',
    ...fields,
  });
}

/** Returns the messages with a `sequence` from `newest` down to `oldest`. */
export function createMessageRange(newest: number, oldest: number): Message[] {
  return Array.from({ length: newest - oldest + 1 }, (_, index) => createMessage({ sequence: newest - index }));
}

export function mockThread(messages: Message[] = [], thread = createThread()): void {
  mockRoute('get', '/threads', [thread]);
  mockRoute('get', `/threads/${thread.id}/messages`, { items: messages, nextCursor: null });
}

/** Returns the value of the text field `name` in a multipart body. */
export function getFormField(body: unknown, name: string): string | undefined {
  return new RegExp(`name="${name}"\\r\\n\\r\\n(.*)\\r\\n`).exec(String(body))?.[1];
}

/** Answers each upload with a stored message that has the upload's id. */
export function mockUploads(threadId = 'thread-1') {
  let sequence = 100;
  return mockRoute('post', `/threads/${threadId}/messages`, ({ body }) => {
    const fields = { threadId, id: getFormField(body, 'id'), sequence: ++sequence };
    const text = getFormField(body, 'body');
    return text
      ? createMessage({ ...fields, body: text })
      : createVoiceMessage({ ...fields, senderId: 'user-1', state: 'sent' });
  });
}
