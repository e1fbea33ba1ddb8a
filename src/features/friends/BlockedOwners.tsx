import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useIsOnline } from '@/stores/connectivity';

import { usePetBlocks, useUnblockPet, type PetBlock } from './queries';

function BlockRow({ deviceId, block }: { deviceId: string; block: PetBlock }): ReactNode {
  const isOnline = useIsOnline();
  const unblock = useUnblockPet(deviceId);
  return (
    <ListRow
      icon="ban"
      color="textMuted"
      title={`${block.petName}'s owner`}
      trailing={
        <Button
          label="Unblock"
          variant="secondary"
          isDisabled={!isOnline}
          isLoading={unblock.isPending}
          onPress={() => unblock.mutate(block.id)}
        />
      }
    />
  );
}

export function BlockedOwners({ deviceId }: { deviceId: string }): ReactNode {
  const isOnline = useIsOnline();
  const { data: blocks, isError, refetch } = usePetBlocks(deviceId);
  if (!blocks && isError && isOnline) {
    const action = { label: 'Try again', onPress: () => void refetch() };
    return <Banner tone="danger" title="Blocked owners didn't load" action={action} />;
  }
  if (!blocks?.length) return null;
  return (
    <RowGroup title="Blocked" note="Unblocking doesn't bring back a friendship or its chat.">
      {blocks.map((block) => (
        <BlockRow key={block.id} deviceId={deviceId} block={block} />
      ))}
    </RowGroup>
  );
}
