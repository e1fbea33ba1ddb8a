import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorText } from '@/api/errors';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { FormField } from '@/components/TextField';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { triggerHaptic } from '@/lib/haptics';
import { addressSchema } from '@/lib/validation';
import { useIsOnline } from '@/stores/connectivity';

import { OwnerOnlyScreen } from './OwnerOnlyScreen';
import { useCreateInvite } from './queries';
import { ViewerRights } from './ViewerRights';
import { SHARING_ERROR_TEXTS } from './wording';

const formSchema = z.object({ address: addressSchema });

export function NewInviteScreen(): ReactNode {
  const device = useCurrentDevice();
  const isOnline = useIsOnline();
  const createInvite = useCreateInvite(device.id);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { address: '' } });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const submit = form.handleSubmit(({ address }) =>
    createInvite.mutate(address, {
      onSuccess: (invite) => {
        triggerHaptic('succeed');
        releaseGuard();
        router.replace(`/devices/${device.id}/invites/${invite.id}`);
      },
      onError: (error) => form.setError('address', { message: getErrorText(error, SHARING_ERROR_TEXTS) }),
    }),
  );

  if (device.role !== 'owner') return <OwnerOnlyScreen />;
  return (
    <Screen
      title="Invite"
      subtitle={`A co-guardian for ${device.name}`}
      footer={<Button label="Send invite" onPress={submit} isLoading={createInvite.isPending} isDisabled={!isOnline} />}
    >
      <FormField
        control={form.control}
        name="address"
        label="Their e-mail or phone number"
        hint="Only the person who signs in with it can accept, within 7 days."
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <ViewerRights title="They will be able to" deviceType={device.type} />
    </Screen>
  );
}
