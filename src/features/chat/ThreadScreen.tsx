import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { Button } from '@/components/Button';
import { ScreenFrame } from '@/components/ScreenFrame';
import { EmptyState, QueryFallback } from '@/components/states';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { useDevice } from '@/features/devices/queries';
import { goBack } from '@/lib/navigation';
import { ThemeProvider } from '@/theme';

import { Conversation, ConversationSkeleton, PlaceholderArea } from './Conversation';
import { useDeviceThread, useMatchingThread, type Thread } from './queries';
import { ThreadHeader } from './ThreadHeader';

interface Props {
  query: UseQueryResult<Thread | null>;
  device: Device | null | undefined;
}

function ThreadFrame({ query, device }: Props): ReactNode {
  const thread = query.data;
  // A thread that has just been created is missing from the saved list, so only a fresh list proves its absence.
  const isAbsent = thread === null && query.isFetchedAfterMount && !query.isError;
  return (
    <ScreenFrame>
      <ThreadHeader
        title={thread?.title ?? device?.name ?? 'Chat'}
        device={device}
        isFriendThread={thread?.kind === 'petFriend'}
      />
      {thread && device ? (
        <Conversation key={thread.id} thread={thread} device={device} />
      ) : (
        <PlaceholderArea>
          {isAbsent ? (
            <EmptyState
              icon="chatbubbles"
              title="This chat isn't available"
              message="The friendship has ended, or the device isn't one that you can talk to."
            >
              <Button label="Go back" variant="secondary" onPress={goBack} />
            </EmptyState>
          ) : (
            <QueryFallback query={query} skeleton={<ConversationSkeleton />} />
          )}
        </PlaceholderArea>
      )}
    </ScreenFrame>
  );
}

export function DeviceChatScreen(): ReactNode {
  const device = useCurrentDevice();
  return <ThreadFrame query={useDeviceThread(device.id)} device={device} />;
}

export function ThreadScreen(): ReactNode {
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  const query = useMatchingThread(({ id }) => id === threadId);
  const device = useDevice(query.data?.deviceId ?? '').data;
  return (
    <ThemeProvider accent={device?.type}>
      <ThreadFrame query={query} device={device} />
    </ThemeProvider>
  );
}
