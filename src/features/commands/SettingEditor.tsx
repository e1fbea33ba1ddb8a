import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { Device } from '@/api/types';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { EmptyState, QueryFallback, type QueryState } from '@/components/states';
import { goBack } from '@/lib/navigation';

/** The value of the `itemId` route parameter that opens an empty form. */
export const NEW_ITEM_ID = 'new';

interface Props<Item> {
  title: string;
  device: Device;
  query: QueryState<Item[]>;
  /** `item` is undefined for a new one. */
  children: (item: Item | undefined, items: Item[]) => ReactNode;
}

/** Loads the route's item of a list that is stored on the device, and renders its form for the owner. */
export function SettingEditor<Item extends { id: string }>({ title, device, query, children }: Props<Item>): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  // The form keeps the item that it opened with, so that it stays mounted while a deletion completes.
  const [item, setItem] = useState<Item>();
  const loadedItem = query.data?.find(({ id }) => id === itemId);
  if (loadedItem && !item) setItem(loadedItem);

  const isOwner = device.role === 'owner';
  if (query.data && isOwner && (item || itemId === NEW_ITEM_ID)) return children(item, query.data);
  return (
    <Screen title={title}>
      {query.data ? (
        <EmptyState
          icon={isOwner ? 'trash' : 'lock-closed'}
          title={isOwner ? 'This was deleted' : 'Only the owner can change this'}
          message="Go back to see the current list."
        >
          <Button label="Go back" variant="secondary" onPress={goBack} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
