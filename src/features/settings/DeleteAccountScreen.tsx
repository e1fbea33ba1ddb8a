import { useState, type ReactNode } from 'react';

import { getErrorText } from '@/api/errors';
import type { Device } from '@/api/types';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useDevices } from '@/features/devices/queries';
import { useIsOnline } from '@/stores/connectivity';

import { useDeleteAccount } from './queries';

const CONFIRMATION_WORD = 'DELETE';

function describeUnbinding(devices: Device[] | undefined): string {
  if (!devices) return 'Your devices are unbound';
  return devices.length === 1 ? `${devices[0]?.name} is unbound` : `Your ${devices.length} devices are unbound`;
}

export function DeleteAccountScreen(): ReactNode {
  const isOnline = useIsOnline();
  const devices = useDevices().data;
  const ownedDevices = devices?.filter(({ role }) => role === 'owner');
  const deleteAccount = useDeleteAccount();
  const [text, setText] = useState('');

  return (
    <Screen
      title="Delete account"
      subtitle="It happens at once and can't be undone."
      footer={
        <>
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={text}
            onChangeText={setText}
            error={deleteAccount.error ? getErrorText(deleteAccount.error) : undefined}
            isMono
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
          />
          <Button
            label="Delete my account"
            variant="danger"
            isLoading={deleteAccount.isPending}
            isDisabled={!isOnline || text.trim() !== CONFIRMATION_WORD}
            onPress={() => deleteAccount.mutate()}
          />
        </>
      }
    >
      <RowGroup title="What happens">
        {ownedDevices?.length !== 0 && (
          <ListRow
            icon="unlink"
            color="warning"
            title={describeUnbinding(ownedDevices)}
            subtitle="History, fences and chats are erased, and co-guardians lose access. A watch loses its contacts, and cut fuel is restored."
          />
        )}
        {devices?.some(({ role }) => role === 'viewer') && (
          <ListRow
            icon="people"
            color="warning"
            title="You leave the devices shared with you"
            subtitle="Their owners keep them. Your number comes off any watch."
          />
        )}
        <ListRow
          icon="person-remove"
          color="warning"
          title="Your data is erased"
          subtitle="Your profile, messages, recordings and photos."
        />
        <ListRow
          icon="log-out"
          color="warning"
          title="Every phone is signed out"
          subtitle="Signing in again starts a new, empty account."
        />
      </RowGroup>
    </Screen>
  );
}
