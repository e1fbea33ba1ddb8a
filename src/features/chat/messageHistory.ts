import type { Message } from '@/api/types';

const SAVED_MESSAGE_COUNT = 50;

/** The loaded messages of a thread, newest first and without a gap. `nextCursor` leads to the older ones. */
export interface MessageHistory {
  items: Message[];
  nextCursor: string | null;
}

/** Adds `message` or updates its state. A response that an event overtook cannot undo `delivered`. */
export function upsertMessage(history: MessageHistory, message: Message): MessageHistory {
  if (history.items.some(({ id, state }) => id === message.id && state === 'delivered')) return history;
  const items = [message, ...history.items.filter(({ id }) => id !== message.id)];
  return { ...history, items: items.sort((left, right) => right.sequence - left.sequence) };
}

/** Applies a poll of the newest page. The older messages are kept if they connect to it. */
export function mergeNewestPage(history: MessageHistory | undefined, page: MessageHistory): MessageHistory {
  if (!history) return page;
  const newestSequence = page.items[0]?.sequence ?? 0;
  const oldestSequence = page.items.at(-1)?.sequence ?? 0;
  const deliveredIds = new Set(history.items.filter(({ state }) => state === 'delivered').map(({ id }) => id));
  const items = [
    // These arrived as events while the page was in flight.
    ...history.items.filter(({ sequence }) => sequence > newestSequence),
    ...page.items.map((item): Message => (deliveredIds.has(item.id) ? { ...item, state: 'delivered' } : item)),
  ];
  const isConnected = page.nextCursor !== null && history.items.some(({ sequence }) => sequence === oldestSequence);
  const olderItems = isConnected ? history.items.filter(({ sequence }) => sequence < oldestSequence) : [];
  return { items: [...items, ...olderItems], nextCursor: olderItems.length ? history.nextCursor : page.nextCursor };
}

/** Appends the page that `cursor` led to, unless a poll has replaced the history in the meantime. */
export function appendOlderPage(history: MessageHistory, cursor: string, page: MessageHistory): MessageHistory {
  if (history.nextCursor !== cursor) return history;
  return { items: [...history.items, ...page.items], nextCursor: page.nextCursor };
}

/** Keeps the history small enough to save on the phone. A cursor is the `sequence` of the last message before it. */
export function trimHistory(history: MessageHistory): MessageHistory {
  if (history.items.length <= SAVED_MESSAGE_COUNT) return history;
  const items = history.items.slice(0, SAVED_MESSAGE_COUNT);
  return { items, nextCursor: String(items.at(-1)?.sequence) };
}
