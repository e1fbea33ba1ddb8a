import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useIsOnline } from '@/stores/connectivity';

/** The action of an empty state for an account without devices. */
export function BindButton(): ReactNode {
  const isOnline = useIsOnline();
  return <Button label="Bind a device" icon="add" isDisabled={!isOnline} onPress={() => router.push('/bind')} />;
}
