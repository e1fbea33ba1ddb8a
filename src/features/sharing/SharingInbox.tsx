import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';

import { AccessRequestCard } from './AccessRequestCard';
import { useAccessRequests, useReceivedInvites, type ReceivedInvite } from './queries';

const DEFAULT_MAX_COUNT = 2;

function ReceivedInviteRow({ invite }: { invite: ReceivedInvite }): ReactNode {
  return (
    <RowGroup>
      <ListRow
        icon="mail-unread"
        color={invite.deviceType}
        title={`${invite.ownerName} invited you`}
        subtitle={`Be a co-guardian of ${invite.deviceName}`}
        onPress={() => router.push(`/invites/${invite.id}`)}
      />
    </RowGroup>
  );
}

/** The invites and access requests that await the user's answer. Beyond `maxCount`, it links to the full list. */
export function SharingInbox({ maxCount = DEFAULT_MAX_COUNT }: { maxCount?: number }): ReactNode {
  const invites = useReceivedInvites().data ?? [];
  const requests = useAccessRequests().data ?? [];
  const cards = [
    ...invites.map((invite) => <ReceivedInviteRow key={invite.id} invite={invite} />),
    ...requests.map((request) => <AccessRequestCard key={request.id} request={request} />),
  ];
  return (
    <>
      {cards.slice(0, maxCount)}
      {cards.length > maxCount && (
        <Button
          label={`See ${cards.length - maxCount} more`}
          variant="plain"
          onPress={() => router.push('/settings/co-guardians')}
        />
      )}
    </>
  );
}
