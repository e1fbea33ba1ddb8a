import type { ReactNode } from 'react';

import { useUpdateProfile } from '@/api/profile';
import type { User } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { SwitchRow } from '@/components/ListRow';
import { showErrorToast } from '@/components/toast';
import { useIsOnline } from '@/stores/connectivity';

const NOTE =
  "While this is on, other owners see your pets' names, photos, species and rough distance. They never see an exact location or your contact details.";

export function DiscoverySwitch({ user }: { user: User }): ReactNode {
  const isOnline = useIsOnline();
  const update = useUpdateProfile();
  const isOn = update.isPending ? update.variables.petDiscoverable === true : user.petDiscoverable;
  return (
    <RowGroup note={NOTE}>
      <SwitchRow
        icon={isOn ? 'eye' : 'eye-off'}
        title="Discoverable"
        subtitle={isOn ? 'Owners nearby can find your pets' : 'Your pets are hidden'}
        value={isOn}
        isDisabled={!isOnline || update.isPending}
        onChange={(petDiscoverable) =>
          update.mutate({ petDiscoverable }, { onError: (error) => showErrorToast(error) })
        }
      />
    </RowGroup>
  );
}
