import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useProfile } from '@/api/profile';
import type { Device } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { useConfirm } from '@/components/confirmation';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { QueryView, Skeleton } from '@/components/states';
import { showErrorToast, showToast } from '@/components/toast';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { removeCachedDevice } from '@/features/devices/queries';
import { formatShortDate } from '@/lib/time';
import { formatAddress } from '@/lib/validation';
import { useIsOnline } from '@/stores/connectivity';

import { AccessRequestCard } from './AccessRequestCard';
import { MemberList } from './MemberList';
import { useAccessRequests, useInvites, useLeaveDevice, useShares } from './queries';
import { ViewerRights } from './ViewerRights';

function AccessRequests({ deviceId }: { deviceId: string }): ReactNode {
  return useAccessRequests()
    .data?.filter((request) => request.deviceId === deviceId)
    .map((request) => <AccessRequestCard key={request.id} request={request} />);
}

function OpenInvites({ deviceId }: { deviceId: string }): ReactNode {
  const { data: invites, errorUpdateCount, refetch } = useInvites(deviceId);
  if (!invites && errorUpdateCount > 0) {
    return <Banner tone="warning" title="Open invites didn't load" action={{ label: 'Try again', onPress: refetch }} />;
  }
  if (!invites?.length) return null;
  return (
    <RowGroup title="Invited">
      {invites.map(({ id, address, expiresAt }) => (
        <ListRow
          key={id}
          icon="qr-code"
          title={formatAddress(address)}
          subtitle={`Can accept until ${formatShortDate(expiresAt)}`}
          onPress={() => router.push(`/devices/${deviceId}/invites/${id}`)}
        />
      ))}
    </RowGroup>
  );
}

function InviteButton({ deviceId }: { deviceId: string }): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Button
      label="Invite a co-guardian"
      icon="person-add"
      isDisabled={!isOnline}
      onPress={() => router.push(`/devices/${deviceId}/invites/new`)}
    />
  );
}

function LeaveButton({ device }: { device: Device }): ReactNode {
  const isOnline = useIsOnline();
  const ownUserId = useProfile().data?.id;
  const confirm = useConfirm();
  const leave = useLeaveDevice(device.id);

  async function leaveDevice(): Promise<void> {
    const title = `Stop following ${device.name}?`;
    const message = "You won't see its location or get its alarms. To come back, you need a new invite.";
    if (!ownUserId || !(await confirm({ title, message, confirmLabel: 'Leave', isDestructive: true }))) return;
    leave.mutate(ownUserId, {
      onSuccess: () => {
        router.dismissTo('/');
        removeCachedDevice(device.id);
        showToast(`You no longer follow ${device.name}`);
      },
      onError: (error) => showErrorToast(error),
    });
  }

  return (
    <Button
      label="Leave this device"
      variant="danger"
      isLoading={leave.isPending}
      isDisabled={!isOnline || !ownUserId}
      onPress={leaveDevice}
    />
  );
}

export function SharingScreen(): ReactNode {
  const device = useCurrentDevice();
  const query = useShares(device.id);
  const isOwner = device.role === 'owner';
  return (
    <Screen
      title={isOwner ? 'Sharing' : 'Your access'}
      subtitle={device.name}
      footer={isOwner ? <InviteButton deviceId={device.id} /> : <LeaveButton device={device} />}
    >
      <QueryView query={query} skeleton={<Skeleton heights={[126, 186]} />}>
        {(shares) => (
          <>
            {isOwner && <AccessRequests deviceId={device.id} />}
            <MemberList device={device} shares={shares} />
            {isOwner && <OpenInvites deviceId={device.id} />}
            <ViewerRights title={isOwner ? 'A co-guardian can' : 'You can'} deviceType={device.type} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
