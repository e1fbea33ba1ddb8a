import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorText } from '@/api/errors';
import { useProfile } from '@/api/profile';
import { Button } from '@/components/Button';
import { BackButton } from '@/components/ScreenFrame';
import { StepScreen } from '@/components/StepScreen';
import { FormField } from '@/components/TextField';
import { showToast } from '@/components/toast';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { CodeEntry } from '@/features/auth/CodeEntry';
import { useRequestCode } from '@/features/auth/queries';
import { goBack } from '@/lib/navigation';
import { useBackButton } from '@/lib/useBackButton';
import { addressSchema, formatAddress, phoneSchema } from '@/lib/validation';
import { useIsOnline } from '@/stores/connectivity';

import { useAddAddress } from './queries';

const EMAIL_ERROR = 'Enter an e-mail address.';

const ADDRESS_KINDS = {
  email: {
    label: 'E-mail address',
    schema: z.string().includes('@', EMAIL_ERROR).pipe(addressSchema),
    inputMode: 'email',
    autoComplete: 'email',
  },
  phone: { label: 'Phone number', schema: phoneSchema, inputMode: 'tel', autoComplete: 'tel' },
} as const;

const ERROR_TEXTS = {
  address_taken: 'Another Keepsight account already uses this. Go back and enter a different one.',
  sms_unavailable: "We can't send text messages right now. Try again later.",
};

export function AddressScreen(): ReactNode {
  const kind = useLocalSearchParams<{ kind?: string }>().kind === 'phone' ? 'phone' : 'email';
  const { label, schema, inputMode, autoComplete } = ADDRESS_KINDS[kind];
  const currentAddress = useProfile().data?.[kind];
  const isOnline = useIsOnline();
  const requestCode = useRequestCode();
  const addAddress = useAddAddress();
  const [pendingAddress, setPendingAddress] = useState<string | null>(null);
  const form = useForm({ resolver: zodResolver(z.object({ address: schema })), defaultValues: { address: '' } });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  useBackButton(pendingAddress !== null, () => setPendingAddress(null));

  const sendCode = form.handleSubmit(({ address }) =>
    requestCode.mutate(address, {
      onSuccess: () => setPendingAddress(address),
      onError: (error) => form.setError('address', { message: getErrorText(error, ERROR_TEXTS) }),
    }),
  );

  function handleVerified(): void {
    releaseGuard();
    goBack();
    showToast(`${label} saved`);
  }

  if (pendingAddress) {
    return (
      <CodeEntry
        address={pendingAddress}
        caption="Profile"
        submitLabel="Confirm"
        verification={addAddress}
        errorTexts={ERROR_TEXTS}
        onVerified={handleVerified}
        onBack={() => setPendingAddress(null)}
      />
    );
  }
  return (
    <StepScreen
      stepNumber={1}
      stepCount={2}
      caption="Profile"
      title={`${currentAddress ? 'Change' : 'Add'} your ${label.toLowerCase()}`}
      description={`We'll send a 6-digit code to check that it's yours.${
        currentAddress ? ` It then replaces ${formatAddress(currentAddress)}.` : ''
      }`}
      leading={<BackButton />}
      footer={<Button label="Send code" onPress={sendCode} isLoading={requestCode.isPending} isDisabled={!isOnline} />}
    >
      <FormField
        control={form.control}
        name="address"
        label={label}
        inputMode={inputMode}
        autoComplete={autoComplete}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => sendCode()}
      />
    </StepScreen>
  );
}
