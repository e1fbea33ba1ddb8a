import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { FeatureTile } from '@/components/FeatureTile';

import { formatUnreadCount } from './feed';
import { useUnreadAlarms } from './queries';

export function AlarmsTile({ device }: { device: Device }): ReactNode {
  const { data } = useUnreadAlarms();
  const unreadCount = data?.countsByDevice[device.id] ?? 0;
  const readSubtitle = data ? 'None unread' : 'History';
  return (
    <FeatureTile
      icon="notifications"
      title="Alarms"
      subtitle={unreadCount > 0 ? formatUnreadCount(unreadCount) : readSubtitle}
      isHighlighted={unreadCount > 0}
      opensTab
      href={{ pathname: '/alarms', params: { deviceId: device.id } }}
    />
  );
}
