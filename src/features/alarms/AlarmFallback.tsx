import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { EmptyState, QueryFallback, Skeleton, type QueryState } from '@/components/states';

/** Stands in for an alarm's screen while `query` has no data, or has null for something that is gone. */
export function AlarmFallback({ title, query }: { title: string; query: QueryState<unknown> }): ReactNode {
  return (
    <Screen title={title}>
      {query.data === null ? (
        <EmptyState
          icon="notifications-off"
          title="This alarm is no longer available"
          message="Its device was unbound, or its owner stopped sharing it with you."
        >
          <Button label="Go to Alarms" onPress={() => router.dismissTo('/alarms')} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton heights={[320, 68, 48]} />} />
      )}
    </Screen>
  );
}
