import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ScreenFrame } from '@/components/ScreenFrame';
import { EmptyState } from '@/components/states';
import { useServices } from '@/services/ServicesProvider';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  return (
    <ScreenFrame>
      <EmptyState
        icon="alert-circle"
        color="danger"
        title="Something went wrong"
        message="This screen stopped working. Your devices keep reporting and their alarms are saved."
      >
        <Button label="Try again" onPress={() => void retry()} />
      </EmptyState>
    </ScreenFrame>
  );
}
