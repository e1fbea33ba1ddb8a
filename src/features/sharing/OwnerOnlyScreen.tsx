import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { goBack } from '@/lib/navigation';

/** What a viewer gets from a link to one of the owner's invite screens. */
export function OwnerOnlyScreen(): ReactNode {
  return (
    <Screen title="Invite">
      <EmptyState icon="lock-closed" title="Only the owner can invite" message="Ask them to add another co-guardian.">
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
