import type { ReactNode } from 'react';

import type { DeviceType } from '@/api/types';
import { RowGroup } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

const RIGHTS: Record<DeviceType, { icon: IconName; title: string; subtitle: string }[]> = {
  vehicle: [{ icon: 'notifications', title: 'Get its alarms', subtitle: 'Fences, speeding, vibration and power cuts' }],
  watch: [
    { icon: 'notifications', title: 'Get its alarms', subtitle: 'SOS, school and fences' },
    { icon: 'chatbubbles', title: 'Chat and call', subtitle: 'Calls need a phone number in the profile' },
  ],
  pet: [
    { icon: 'notifications', title: 'Get its alarms', subtitle: 'Leaving the safe area, and low battery' },
    { icon: 'megaphone', title: 'Call it home', subtitle: 'Play a voice clip on the collar' },
  ],
};

const OWNER_NOTES: Record<DeviceType, string> = {
  vehicle: 'Only the owner can cut the fuel, send other commands or change settings.',
  watch: 'Only the owner can change contacts, class mode and other settings.',
  pet: 'Only the owner can listen, send a correction or change settings.',
};

export function ViewerRights({ title, deviceType }: { title: string; deviceType: DeviceType }): ReactNode {
  return (
    <RowGroup title={title} note={OWNER_NOTES[deviceType]}>
      <ListRow icon="navigate" title="See where it is" subtitle="Live location, past routes and reports" />
      {RIGHTS[deviceType].map((right) => (
        <ListRow key={right.title} {...right} />
      ))}
    </RowGroup>
  );
}
