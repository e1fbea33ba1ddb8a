import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { hasErrorCode } from '@/api/errors';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useBindDevice } from '@/features/devices/queries';
import { triggerHaptic } from '@/lib/haptics';
import { getPhoneTimeZone } from '@/lib/time';
import { useBackButton } from '@/lib/useBackButton';
import { ThemeProvider } from '@/theme';

import { bindSchema, type BindForm } from './bindForm';
import { DetailsStep } from './DetailsStep';
import { ImeiStep } from './ImeiStep';
import { SetupStep } from './SetupStep';
import { TypeStep } from './TypeStep';

const PREVIOUS_STEPS = { type: 'type', imei: 'type', details: 'imei', setup: 'details' } as const;

export function BindScreen(): ReactNode {
  const [step, setStep] = useState<keyof typeof PREVIOUS_STEPS>('type');
  const bind = useBindDevice();
  const form: BindForm = useForm({
    resolver: zodResolver(bindSchema),
    defaultValues: { type: 'vehicle', imei: '', name: '', simNumber: '' },
  });
  const type = useWatch({ control: form.control, name: 'type' });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  function showPreviousStep(): void {
    bind.reset();
    setStep(PREVIOUS_STEPS[step]);
  }
  useBackButton(step !== 'type', showPreviousStep);

  const submit = form.handleSubmit((values) =>
    bind.mutate(
      { ...values, timeZone: getPhoneTimeZone() },
      {
        onSuccess: (device) => {
          triggerHaptic('succeed');
          releaseGuard();
          router.replace(`/devices/${device.id}`);
        },
        onError: (error) => setStep(hasErrorCode(error, 'device_not_found', 'device_offline') ? 'setup' : 'details'),
      },
    ),
  );

  const submission = { error: bind.error, isPending: bind.isPending, onSubmit: submit, onBack: showPreviousStep };
  return (
    <ThemeProvider accent={type}>
      {step === 'type' && (
        <TypeStep type={type} onChange={(value) => form.setValue('type', value)} onNext={() => setStep('imei')} />
      )}
      {step === 'imei' && (
        <ImeiStep form={form} type={type} onBack={showPreviousStep} onNext={() => setStep('details')} />
      )}
      {step === 'details' && <DetailsStep form={form} type={type} onLeave={releaseGuard} {...submission} />}
      {step === 'setup' && <SetupStep values={bindSchema.parse(form.getValues())} {...submission} />}
    </ThemeProvider>
  );
}
