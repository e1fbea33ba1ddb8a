import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorText, type ErrorTexts } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { BackButton } from '@/components/ScreenFrame';
import { StepScreen } from '@/components/StepScreen';
import { FormField } from '@/components/TextField';
import { showToast } from '@/components/toast';
import { formatTimer } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { codeSchema, formatAddress } from '@/lib/validation';
import { useIsOnline } from '@/stores/connectivity';

import { useRequestCode } from './queries';

const RESEND_DELAY_MS = 30_000;
const formSchema = z.object({ code: codeSchema });

interface Props {
  address: string;
  caption: string;
  submitLabel: string;
  verification: UseMutationResult<unknown, Error, Schemas['CodeVerification']>;
  errorTexts?: ErrorTexts;
  onVerified?: () => void;
  onBack: () => void;
}

/** The second step of a flow that proves control of `address`. */
export function CodeEntry(props: Props): ReactNode {
  const { address, caption, submitLabel, verification, errorTexts, onVerified, onBack } = props;
  const isOnline = useIsOnline();
  const requestCode = useRequestCode();
  const [firstSentAt] = useState(Date.now);
  const resendWaitMs = Math.max(firstSentAt, requestCode.submittedAt) + RESEND_DELAY_MS - useNow(1000);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: '' } });
  const showError = (error: Error): void => form.setError('code', { message: getErrorText(error, errorTexts) });
  const submit = form.handleSubmit(({ code }) =>
    verification.mutate({ emailOrPhone: address, code }, { onSuccess: onVerified, onError: showError }),
  );

  function handleChange(text: string): void {
    form.setValue('code', text);
    form.clearErrors();
    if (codeSchema.safeParse(text).success && !verification.isPending) void submit();
  }

  return (
    <StepScreen
      stepNumber={2}
      stepCount={2}
      caption={caption}
      title="Enter your code"
      description={`We sent it to ${formatAddress(address)}. It works for 10 minutes.`}
      leading={<BackButton onPress={onBack} />}
      footer={<Button label={submitLabel} onPress={submit} isLoading={verification.isPending} isDisabled={!isOnline} />}
    >
      <FormField
        control={form.control}
        name="code"
        label="6-digit code"
        isMono
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={handleChange}
      />
      <Button
        label={resendWaitMs > 0 ? `Send a new code in ${formatTimer(resendWaitMs / 1000)}` : 'Send a new code'}
        variant="plain"
        isDisabled={resendWaitMs > 0 || !isOnline}
        onPress={() => requestCode.mutate(address, { onSuccess: () => showToast('New code sent'), onError: showError })}
      />
    </StepScreen>
  );
}
