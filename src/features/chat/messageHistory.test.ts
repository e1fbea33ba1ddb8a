import { createMessage, createMessageRange } from '@test/chatFactories';

import { appendOlderPage, mergeNewestPage, trimHistory, upsertMessage } from './messageHistory';

function createHistory(newest: number, oldest: number) {
  return { items: createMessageRange(newest, oldest), nextCursor: oldest > 1 ? String(oldest) : null };
}

const DELIVERED_HISTORY = { items: [createMessage({ state: 'delivered' })], nextCursor: null };

test('orders a message that arrives late by its sequence', () => {
  const history = { items: [createMessage({ sequence: 3 }), createMessage({ sequence: 1 })], nextCursor: null };

  expect(upsertMessage(history, createMessage({ sequence: 2 }))).toEqual(createHistory(3, 1));
});

test('keeps a message delivered when the upload response arrives after the event', () => {
  expect(upsertMessage(DELIVERED_HISTORY, createMessage({ state: 'sent' }))).toEqual(DELIVERED_HISTORY);
});

test('keeps a message delivered when a poll arrives after the event', () => {
  expect(mergeNewestPage(DELIVERED_HISTORY, createHistory(1, 1))).toEqual(DELIVERED_HISTORY);
});

test('keeps the older pages across a poll', () => {
  expect(mergeNewestPage(createHistory(20, 5), createHistory(22, 18))).toEqual(createHistory(22, 5));
});

test('drops the older pages when a poll leaves a gap', () => {
  expect(mergeNewestPage(createHistory(20, 5), createHistory(40, 36))).toEqual(createHistory(40, 36));
});

test('keeps a message that arrived while the poll was in flight', () => {
  expect(mergeNewestPage(createHistory(3, 1), createHistory(2, 1))).toEqual(createHistory(3, 1));
});

test('ignores an older page that no longer connects', () => {
  expect(appendOlderPage(createHistory(40, 36), '5', createHistory(4, 1))).toEqual(createHistory(40, 36));
});

test('trims a long history to its newest 50 messages', () => {
  expect(trimHistory(createHistory(200, 1))).toEqual(createHistory(200, 151));
});
