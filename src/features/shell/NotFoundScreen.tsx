import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ScreenFrame } from '@/components/ScreenFrame';
import { EmptyState } from '@/components/states';

export function NotFoundScreen(): ReactNode {
  return (
    <ScreenFrame>
      <EmptyState icon="link" title="This link doesn't work" message="It may be old or incomplete.">
        <Button label="Go to Devices" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScreenFrame>
  );
}
