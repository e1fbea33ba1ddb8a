import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { FeatureTile } from '@/components/FeatureTile';
import { useThreads } from '@/features/chat/queries';
import { formatCount } from '@/lib/text';

import { getLinkedPets } from './peerPets';
import { useFriendLinks, type FriendLink } from './queries';

function describeFriends(device: Device, links: FriendLink[] | undefined): string {
  if (!links) return 'See friends';
  const friendCount = links.filter(({ state }) => state === 'accepted').length;
  if (friendCount > 0) return formatCount(friendCount, 'friend');
  return device.type === 'pet' && device.role === 'owner' ? 'Meet pets nearby' : 'None yet';
}

export function FriendsTile({ device }: { device: Device }): ReactNode {
  const links = useFriendLinks(device.id).data;
  const threads = useThreads().data ?? [];
  const requestCount = getLinkedPets(links ?? [], device.id).filter(({ relation }) => relation === 'incoming').length;
  const unreadCount = threads
    .filter(({ kind, deviceId }) => kind === 'petFriend' && deviceId === device.id)
    .reduce((sum, thread) => sum + thread.unreadCount, 0);
  const pendingText = [requestCount && formatCount(requestCount, 'request'), unreadCount && `${unreadCount} unread`]
    .filter(Boolean)
    .join(' · ');
  return (
    <FeatureTile
      icon="people"
      title="Friends"
      subtitle={pendingText || describeFriends(device, links)}
      isHighlighted={pendingText !== ''}
      href={`/devices/${device.id}/${device.type === 'pet' ? 'pet-friends' : 'watch-friends'}`}
    />
  );
}
