import type { Draft } from '@/stores/drafts';
import { createMessage } from '@test/chatFactories';

import { buildMessageRows } from './messageRows';

const OPTIONS = { userId: 'user-1', isGroup: false };

function createDraft(id: string): Draft {
  return {
    id,
    threadId: 'thread-1',
    ts: '2027-01-11T08:00:00Z',
    state: 'sending',
    content: { kind: 'text', body: id },
  };
}

test('puts drafts after the stored messages, newest first', () => {
  const rows = buildMessageRows([createMessage()], [createDraft('first'), createDraft('second')], OPTIONS);

  expect(rows.map(({ id }) => id)).toEqual(['second', 'first', 'message-1']);
});

test('shows a draft once when its event arrives before its response', () => {
  const rows = buildMessageRows([createMessage()], [createDraft('message-1')], OPTIONS);

  expect(rows.map(({ isDraft }) => isDraft)).toEqual([false]);
});

test('marks the first message of each day', () => {
  const messages = ['2027-01-11T12:30:00Z', '2027-01-11T12:00:00Z', '2027-01-10T12:00:00Z'].map((ts) =>
    createMessage({ ts }),
  );

  expect(buildMessageRows(messages, [], OPTIONS).map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([false, true, true]);
});

test('names the other senders in a thread with several guardians', () => {
  const messages = [createMessage({ senderId: 'user-2', senderName: 'Grandma' }), createMessage()];

  const rows = buildMessageRows(messages, [], { ...OPTIONS, isGroup: true });

  expect(rows.map(({ senderName }) => senderName)).toEqual(['Grandma', null]);
});
