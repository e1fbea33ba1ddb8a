import type { ReactNode } from 'react';

import { useProfile } from '@/api/profile';
import type { Device } from '@/api/types';
import { IconButton } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { useConfirm } from '@/components/confirmation';
import { ListRow } from '@/components/ListRow';
import { PersonAvatar } from '@/components/PersonAvatar';
import { showErrorToast, showToast } from '@/components/toast';
import { formatShortDate } from '@/lib/time';
import { formatAddress } from '@/lib/validation';
import { useIsOnline } from '@/stores/connectivity';

import { useRemoveViewer, type Share } from './queries';

function describeMember({ role, address, createdAt }: Share, isOwnShare: boolean): string {
  if (role === 'owner') return 'Owner';
  return address && !isOwnShare ? formatAddress(address) : `Co-guardian since ${formatShortDate(createdAt)}`;
}

export function MemberList({ device, shares }: { device: Device; shares: Share[] }): ReactNode {
  const isOnline = useIsOnline();
  const ownUserId = useProfile().data?.id;
  const confirm = useConfirm();
  const removal = useRemoveViewer(device.id);

  async function removeViewer({ userId, displayName }: Share): Promise<void> {
    const watchEffect = device.type === 'watch' ? ' Their number comes off the watch, also as a contact.' : '';
    const message = `They stop seeing ${device.name} and getting its alarms right away.${watchEffect}`;
    if (!(await confirm({ title: `Remove ${displayName}?`, message, confirmLabel: 'Remove', isDestructive: true })))
      return;
    removal.mutate(userId, {
      onSuccess: () => showToast(`${displayName} was removed`),
      onError: (error) => showErrorToast(error),
    });
  }

  return (
    <RowGroup title="People with access">
      {shares.map((share) => (
        <ListRow
          key={share.userId}
          leading={<PersonAvatar name={share.displayName} />}
          title={share.userId === ownUserId ? `${share.displayName} (you)` : share.displayName}
          subtitle={describeMember(share, share.userId === ownUserId)}
          trailing={
            device.role === 'owner' &&
            share.role === 'viewer' && (
              <IconButton
                icon="person-remove-outline"
                color="danger"
                label={`Remove ${share.displayName}`}
                isDisabled={!isOnline || removal.isPending}
                onPress={() => removeViewer(share)}
              />
            )
          }
        />
      ))}
    </RowGroup>
  );
}
