import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { FeatureTile } from '@/components/FeatureTile';
import { formatTimeAgo } from '@/lib/time';
import { useNow } from '@/lib/useNow';

import { useDeviceThread } from './queries';

export function ChatTile({ device }: { device: Device }): ReactNode {
  const { unreadCount = 0, lastMessage } = useDeviceThread(device.id).data ?? {};
  const now = useNow(30_000);
  const readSubtitle = lastMessage ? formatTimeAgo(lastMessage.ts, now) : 'Say hello';
  return (
    <FeatureTile
      icon="chatbubble-ellipses"
      title="Voice chat"
      subtitle={unreadCount > 0 ? `${unreadCount} unread` : readSubtitle}
      isHighlighted={unreadCount > 0}
      href={`/devices/${device.id}/chat`}
    />
  );
}
