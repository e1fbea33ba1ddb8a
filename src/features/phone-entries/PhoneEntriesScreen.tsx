import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useProfile } from '@/api/profile';
import type { Device } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { EmptyState, QueryView } from '@/components/states';
import { showToast } from '@/components/toast';
import { NEW_ITEM_ID } from '@/features/commands/SettingEditor';
import { SyncBanner } from '@/features/commands/SyncBanner';
import { UnsupportedScreen } from '@/features/commands/UnsupportedScreen';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { callNumber } from '@/features/devices/externalActions';
import { formatPhoneNumber } from '@/lib/phone';
import { useIsOnline } from '@/stores/connectivity';

import { CharacterTile } from './CharacterTile';
import { ERROR_TEXTS, getListDescription, MAX_ENTRY_COUNT } from './listDescription';
import { usePhoneEntries, type PhoneEntry } from './queries';
import { WatchCallerSettings } from './WatchCallerSettings';

function openForm(device: Device, entryId: string): void {
  router.push(`/devices/${device.id}/${getListDescription(device).routeSegment}/${entryId}`);
}

function PhoneNumberPrompt(): ReactNode {
  if (useProfile().data?.phone !== null) return null;
  return (
    <Banner
      tone="warning"
      icon="call"
      title="Add your phone number"
      message="Then the watch always takes your calls, and can call you in an SOS."
      action={{ label: 'Add', onPress: () => router.push('/settings/profile') }}
    />
  );
}

function EntryList({ device, entries }: { device: Device; entries: PhoneEntry[] }): ReactNode {
  const { icon, noun, emptyTitle, emptyMessage, note } = getListDescription(device);
  const isOwner = device.role === 'owner';
  if (entries.length === 0) {
    const message = isOwner ? emptyMessage : `Only the owner can add a ${noun}.`;
    // A watch's screen has further sections, which a full-height empty state would push out of view.
    return device.type === 'watch' ? (
      <RowGroup>
        <ListRow icon={icon} title={emptyTitle} subtitle={message} />
      </RowGroup>
    ) : (
      <EmptyState icon={icon} title={emptyTitle} message={message} />
    );
  }
  return (
    <RowGroup
      title={`${entries.length} of ${MAX_ENTRY_COUNT}`}
      note={isOwner ? note : `${note} Only the owner can change the list.`}
    >
      {entries.map(({ id, label, number }) => (
        <ListRow
          key={id}
          leading={<CharacterTile text={label} />}
          title={label}
          subtitle={formatPhoneNumber(number)}
          onPress={isOwner ? () => openForm(device, id) : undefined}
        />
      ))}
    </RowGroup>
  );
}

function AddButton({ device, entryCount }: { device: Device; entryCount: number }): ReactNode {
  const isOnline = useIsOnline();
  const isFull = entryCount >= MAX_ENTRY_COUNT;
  return (
    <Button
      label={`Add ${getListDescription(device).noun}`}
      icon="add"
      variant={isFull ? 'secondary' : 'primary'}
      isDisabled={!isOnline}
      onPress={() => (isFull ? showToast(ERROR_TEXTS.phone_entry_limit, 'warning') : openForm(device, NEW_ITEM_ID))}
    />
  );
}

/** Authorized Numbers for a vehicle, and Contacts for a watch. */
export function PhoneEntriesScreen(): ReactNode {
  const device = useCurrentDevice();
  const query = usePhoneEntries(device.id);
  const { title } = getListDescription(device);
  const isWatch = device.type === 'watch';
  if (device.type === 'pet') return <UnsupportedScreen title={title} device={device} />;
  return (
    <Screen
      title={title}
      subtitle={device.name}
      action={
        isWatch && (
          <IconButton icon="call" label={`Call ${device.name}`} onPress={() => void callNumber(device.simNumber)} />
        )
      }
      footer={device.role === 'owner' && query.data && <AddButton device={device} entryCount={query.data.length} />}
    >
      <QueryView query={query}>
        {(entries) => (
          <>
            {isWatch && <PhoneNumberPrompt />}
            <SyncBanner device={device} kind="syncNumbers" />
            <EntryList device={device} entries={entries} />
            {isWatch && <WatchCallerSettings device={device} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
