import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';

import { Button, ButtonRow } from '@/components/Button';
import { useConfirm } from '@/components/confirmation';
import { Screen } from '@/components/Screen';
import { EmptyState, QueryView, Skeleton } from '@/components/states';
import { Text } from '@/components/Text';
import { showErrorToast, showToast } from '@/components/toast';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { goBack } from '@/lib/navigation';
import { formatAddress } from '@/lib/validation';
import { useServices } from '@/services/ServicesProvider';
import { useIsOnline } from '@/stores/connectivity';
import { space } from '@/theme';

import { InviteCard } from './InviteCard';
import { OwnerOnlyScreen } from './OwnerOnlyScreen';
import { useInvites, useWithdrawInvite, type Invite } from './queries';

function OpenInviteScreen({ invite }: { invite: Invite }): ReactNode {
  const { sharing } = useServices();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const withdrawal = useWithdrawInvite(invite);
  const cardRef = useRef<Svg>(null);
  const address = formatAddress(invite.address);

  function shareCard(): void {
    cardRef.current?.toDataURL((base64) =>
      sharing
        .sharePngImage({ name: 'keepsight-invite.png', base64 })
        .catch(() => showToast("The card couldn't be shared. Try again.", 'danger')),
    );
  }

  async function withdrawInvite(): Promise<void> {
    const message = `${address} won't be able to accept it, and the card stops working.`;
    if (!(await confirm({ title: 'Withdraw this invite?', message, confirmLabel: 'Withdraw', isDestructive: true })))
      return;
    withdrawal.mutate(undefined, { onSuccess: goBack, onError: (error) => showErrorToast(error) });
  }

  return (
    <Screen
      title="Invite card"
      subtitle={`For ${address}`}
      footer={
        <ButtonRow>
          <Button
            label="Withdraw"
            variant="secondary"
            isLoading={withdrawal.isPending}
            isDisabled={!isOnline}
            onPress={withdrawInvite}
          />
          <Button label="Share card" icon="share-outline" onPress={shareCard} />
        </ButtonRow>
      }
    >
      <View accessible role="img" aria-label="Invite card with a QR code" style={styles.card}>
        <InviteCard ref={cardRef} invite={invite} />
      </View>
      <Text variant="caption" color="textMuted" isCentered style={styles.note}>
        The invite appears in their app when they sign in with {address}. The card is of no use to anyone else.
      </Text>
    </Screen>
  );
}

function InviteLoader({ deviceId }: { deviceId: string }): ReactNode {
  const { inviteId } = useLocalSearchParams<{ inviteId: string }>();
  const query = useInvites(deviceId);
  const invite = query.data?.find(({ id }) => id === inviteId);
  if (invite) return <OpenInviteScreen invite={invite} />;
  return (
    <Screen title="Invite card">
      <QueryView query={query} skeleton={<Skeleton heights={[388]} />}>
        {() => (
          <EmptyState
            icon="mail-open"
            title="This invite is closed"
            message="It was accepted, declined or withdrawn, or its 7 days are over."
          >
            <Button label="Go back" onPress={goBack} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}

export function InviteCardScreen(): ReactNode {
  const device = useCurrentDevice();
  return device.role === 'owner' ? <InviteLoader deviceId={device.id} /> : <OwnerOnlyScreen />;
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', marginTop: space.sm },
  note: { paddingHorizontal: space.xl },
});
