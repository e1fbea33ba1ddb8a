import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { useServerEvent } from '@/api/useServerEvent';
import { IconButton } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { useConfirm } from '@/components/confirmation';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { EmptyState, QueryView } from '@/components/states';
import { DeviceAvatar } from '@/features/devices/DeviceAvatar';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { formatMoment } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivity';

import { useDeleteLink, useFriendLinks, type FriendLink } from './queries';

const MAX_STOCK_FRIEND_COUNT = 1;
const MAX_EXTENDED_FRIEND_COUNT = 10;

function FriendRow({ device, link }: { device: Device; link: FriendLink }): ReactNode {
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const deleteLink = useDeleteLink(device.id);
  const now = useNow(60_000);

  async function handleRemove(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${link.peerName}?`,
      message: `${device.name} and ${link.peerName} disappear from each other's watches and can't exchange messages, unless they shake again.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) deleteLink.mutate(link.id);
  }

  return (
    <ListRow
      leading={<DeviceAvatar device={{ type: 'watch', photoUrl: null }} size={44} />}
      title={link.peerName}
      subtitle={`Friends since ${formatMoment(link.createdAt, now)}`}
      trailing={
        device.role === 'owner' && (
          <IconButton
            icon="person-remove"
            color="danger"
            label={`Remove ${link.peerName}`}
            isDisabled={!isOnline || deleteLink.isPending}
            onPress={handleRemove}
          />
        )
      }
    />
  );
}

function PairingSteps(): ReactNode {
  return (
    <RowGroup title="How to add a friend">
      <ListRow icon="people" title="Stand together" subtitle="Both watches must be online on Keepsight." />
      <ListRow icon="watch" title="Open Friends on each watch" subtitle="Some models call it Make friends." />
      <ListRow icon="hand-left" title="Shake both watches" subtitle="Within 15 seconds of each other." />
    </RowGroup>
  );
}

export function WatchFriendsScreen(): ReactNode {
  const device = useCurrentDevice();
  const query = useFriendLinks(device.id);
  useServerEvent('command', ({ kind }, deviceId) => {
    if (deviceId === device.id && (kind === 'addFriend' || kind === 'removeFriend')) void query.refetch();
  });
  const canText = device.capabilities.includes('friendText');
  const maxCount = canText ? MAX_EXTENDED_FRIEND_COUNT : MAX_STOCK_FRIEND_COUNT;
  const note = canText
    ? "Friends can text each other. Their texts aren't kept, and the other parent sees only this watch's name."
    : "This watch model has room for one friend and can't send texts. The other parent sees only this watch's name.";

  return (
    <Screen title="Friends" subtitle={device.name}>
      <QueryView query={query}>
        {(links) => (
          <>
            {links.length === 0 ? (
              <EmptyState
                icon="people"
                title="No friends yet"
                message={`${device.name} makes friends on the watch, by shaking it next to a friend's.`}
              />
            ) : (
              <RowGroup title={`${links.length} of ${maxCount}`} note={note}>
                {links.map((link) => (
                  <FriendRow key={link.id} device={device} link={link} />
                ))}
              </RowGroup>
            )}
            {links.length < maxCount && <PairingSteps />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
