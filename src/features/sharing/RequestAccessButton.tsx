import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { showErrorToast, showToast } from '@/components/toast';
import { useIsOnline } from '@/stores/connectivity';

import { useRequestAccess } from './queries';

const ERROR_TEXTS = { rate_limited: 'You can send 5 requests a day. Try again in {wait}.' };

export function RequestAccessButton({ imei, onRequested }: { imei: string; onRequested: () => void }): ReactNode {
  const isOnline = useIsOnline();
  const request = useRequestAccess();

  function requestAccess(): void {
    request.mutate(imei, {
      onSuccess: () => {
        onRequested();
        showToast('Request sent. The device appears here if its owner approves.');
      },
      onError: (error) => showErrorToast(error, ERROR_TEXTS),
    });
  }

  return (
    <Button
      label="Request access"
      icon="hand-left"
      isLoading={request.isPending}
      isDisabled={!isOnline}
      onPress={requestAccess}
    />
  );
}
