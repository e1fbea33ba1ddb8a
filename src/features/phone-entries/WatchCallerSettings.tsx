import type { ReactNode } from 'react';

import { useProfile } from '@/api/profile';
import type { Device } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow, SwitchRow } from '@/components/ListRow';
import { QueryView } from '@/components/states';
import { showErrorToast } from '@/components/toast';
import { invalidateCommands } from '@/features/commands/queries';
import { useUpdateDevice } from '@/features/devices/queries';
import { useIsOnline } from '@/stores/connectivity';

import { CharacterTile } from './CharacterTile';
import { ERROR_TEXTS } from './listDescription';
import { useWatchCallers, type WatchCallers } from './queries';

function RejectUnknownRow({ device, canGuardianCall }: { device: Device; canGuardianCall: boolean }): ReactNode {
  const isOnline = useIsOnline();
  const update = useUpdateDevice(device.id);
  const isEnabled = update.isPending ? Boolean(update.variables.rejectUnknown) : device.rejectUnknown;
  const isBlocked = !canGuardianCall && !isEnabled;
  const row = {
    icon: 'shield-checkmark',
    title: 'Reject unknown callers',
    subtitle: isEnabled ? 'Only guardians and contacts get through' : 'Anyone can call the watch',
  } as const;

  function setRejectUnknown(rejectUnknown: boolean): void {
    update.mutate(
      { rejectUnknown },
      { onSuccess: () => void invalidateCommands(device.id), onError: (error) => showErrorToast(error, ERROR_TEXTS) },
    );
  }

  return (
    <RowGroup
      title="Incoming calls"
      note={isBlocked ? 'A guardian needs a phone number first, or none of you could call the watch.' : undefined}
    >
      {device.role === 'owner' ? (
        <SwitchRow
          {...row}
          value={isEnabled}
          isDisabled={!isOnline || isBlocked || update.isPending}
          onChange={setRejectUnknown}
        />
      ) : (
        <ListRow {...row} value={isEnabled ? 'On' : 'Off'} />
      )}
    </RowGroup>
  );
}

function describeGuardian({ hasNumber, canCall }: WatchCallers['guardians'][number]): string {
  if (canCall) return 'Can always call';
  return hasNumber ? 'The watch has no room for this number' : 'No phone number yet';
}

export function WatchCallerSettings({ device }: { device: Device }): ReactNode {
  const userId = useProfile().data?.id;
  const query = useWatchCallers(device.id);
  return (
    <QueryView query={query}>
      {({ guardians, sosNames }) => (
        <>
          <RejectUnknownRow device={device} canGuardianCall={guardians.some(({ canCall }) => canCall)} />
          <RowGroup title="SOS numbers" note="The SOS button calls these in order: guardians first, then contacts.">
            {sosNames.length === 0 && (
              <ListRow
                icon="warning"
                color="warning"
                title="SOS calls no one"
                subtitle="You still get the alarm in this app."
              />
            )}
            {sosNames.map((name, index) => (
              <ListRow key={index} leading={<CharacterTile text={String(index + 1)} color="danger" />} title={name} />
            ))}
          </RowGroup>
          <RowGroup title="Guardians">
            {guardians.map((guardian) => (
              <ListRow
                key={guardian.userId}
                leading={<CharacterTile text={guardian.name} />}
                title={guardian.userId === userId ? `${guardian.name} (you)` : guardian.name}
                subtitle={describeGuardian(guardian)}
                trailing={
                  guardian.canCall ? (
                    <Icon name="checkmark-circle" color="success" />
                  ) : (
                    <Icon name="warning" color="warning" />
                  )
                }
              />
            ))}
          </RowGroup>
        </>
      )}
    </QueryView>
  );
}
