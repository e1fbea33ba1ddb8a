import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { EmptyState } from '@/components/states';
import { formatClockTime } from '@/lib/time';

import { CopyRow } from './parts';
import { useOutbox } from './queries';

const CODE_LIFETIME_MS = 10 * 60_000;
const VISIBLE_MESSAGE_COUNT = 30;

/** The newest sign-in code, until it expires. */
export function CodeRow(): ReactNode {
  const { data: messages, dataUpdatedAt } = useOutbox();
  const message = messages?.find(({ code }) => code);
  if (!message?.code || dataUpdatedAt - Date.parse(message.sentAt) > CODE_LIFETIME_MS) return null;
  return (
    <RowGroup>
      <CopyRow title={message.code} subtitle={`Sign-in code for ${message.to}`} icon="key" />
    </RowGroup>
  );
}

export function OutboxList(): ReactNode {
  const { data: messages } = useOutbox();
  if (!messages) return null;
  if (messages.length === 0) {
    return <EmptyState icon="mail" title="Nothing sent yet" message="The server's e-mails and SMS appear here." />;
  }
  return (
    <RowGroup>
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ id, to, subject, text, sentAt }) => (
        <ListRow
          key={id}
          icon={subject === null ? 'chatbubble' : 'mail'}
          title={to}
          subtitle={text}
          value={formatClockTime(sentAt)}
        />
      ))}
    </RowGroup>
  );
}
