import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { Button, ButtonRow } from '@/components/Button';
import { useConfirm } from '@/components/confirmation';
import { IconTile } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { EmptyState, QueryView, Skeleton } from '@/components/states';
import { Text } from '@/components/Text';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { triggerHaptic } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';
import { formatShortDate } from '@/lib/time';
import { useIsOnline } from '@/stores/connectivity';
import { space, ThemeProvider } from '@/theme';

import { useAcceptInvite, useDeclineInvite, useReceivedInvites, type ReceivedInvite } from './queries';
import { ViewerRights } from './ViewerRights';
import { SHARING_ERROR_TEXTS } from './wording';

function InviteAnswerScreen({ invite }: { invite: ReceivedInvite }): ReactNode {
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const acceptance = useAcceptInvite(invite.id);
  const refusal = useDeclineInvite(invite.id);
  const error = acceptance.error ?? refusal.error;
  const isDisabled = !isOnline || acceptance.isPending || refusal.isPending;
  const { icon, label } = DEVICE_TYPES[invite.deviceType];

  function acceptInvite(): void {
    acceptance.mutate(undefined, {
      onSuccess: (device) => {
        triggerHaptic('succeed');
        router.replace(`/devices/${device.id}`);
      },
    });
  }

  async function declineInvite(): Promise<void> {
    const message = `To follow ${invite.deviceName} later, you need a new invite from ${invite.ownerName}.`;
    if (await confirm({ title: 'Decline this invite?', message, confirmLabel: 'Decline', isDestructive: true }))
      refusal.mutate(undefined, { onSuccess: goBack });
  }

  return (
    <Screen
      title="Invite"
      subtitle={`Open until ${formatShortDate(invite.expiresAt)}`}
      footer={
        <>
          {error && (
            <Banner tone="danger" title="That didn't work" message={getErrorText(error, SHARING_ERROR_TEXTS)} />
          )}
          <ButtonRow>
            <Button label="Decline" variant="secondary" isDisabled={isDisabled} onPress={declineInvite} />
            <Button label="Accept" isLoading={acceptance.isPending} isDisabled={isDisabled} onPress={acceptInvite} />
          </ButtonRow>
        </>
      }
    >
      <View style={styles.summary}>
        <IconTile name={icon} size={72} />
        <Text variant="overline" color="accent" style={styles.deviceType}>
          {label}
        </Text>
        <Text variant="heading" isCentered>
          {invite.deviceName}
        </Text>
        <Text color="textMuted" isCentered>
          {invite.ownerName} invited you to be a co-guardian.
        </Text>
      </View>
      <ViewerRights title="You will be able to" deviceType={invite.deviceType} />
    </Screen>
  );
}

export function ReceivedInviteScreen(): ReactNode {
  const { inviteId } = useLocalSearchParams<{ inviteId: string }>();
  const query = useReceivedInvites();
  const invite = query.data?.find(({ id }) => id === inviteId);
  if (invite) {
    return (
      <ThemeProvider accent={invite.deviceType}>
        <InviteAnswerScreen invite={invite} />
      </ThemeProvider>
    );
  }
  // A saved list can predate the invite, so only a list fetched for this screen proves its absence.
  const freshQuery = { ...query, data: query.isFetchedAfterMount && !query.isError ? query.data : undefined };
  return (
    <Screen title="Invite">
      <QueryView query={freshQuery} skeleton={<Skeleton heights={[180, 186]} />}>
        {() => (
          <EmptyState
            icon="mail-open"
            title="This invite isn't available"
            message="It has expired or was already used, or it is for an e-mail address or phone number that isn't in your profile."
          >
            <Button label="Go to Devices" onPress={() => router.dismissTo('/')} />
            <Button label="Check my profile" variant="plain" onPress={() => router.push('/settings/profile')} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: space.xs, paddingVertical: space.md },
  deviceType: { marginTop: space.md },
});
