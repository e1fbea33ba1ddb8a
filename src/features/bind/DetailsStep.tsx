import type { ReactNode } from 'react';

import { getErrorText, hasErrorCode } from '@/api/errors';
import type { DeviceType } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { BackButton } from '@/components/ScreenFrame';
import { StepScreen } from '@/components/StepScreen';
import { FormField } from '@/components/TextField';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { RequestAccessButton } from '@/features/sharing/RequestAccessButton';
import { goBack } from '@/lib/navigation';
import { useIsOnline } from '@/stores/connectivity';

import { BIND_STEP_COUNT, type BindForm } from './bindForm';
import { extractImeiDigits } from './imei';

const ERROR_TEXTS = {
  device_already_bound: 'It is already bound to an account. You can ask its owner to share it with you.',
  device_type_mismatch: 'That IMEI belongs to a different kind of device. Go back and choose another kind.',
  device_limit: 'You can have up to 200 devices. Unbind one first.',
  binding_locked: 'Too many IMEIs were tried. Try again in {wait}.',
};

interface Props {
  form: BindForm;
  type: DeviceType;
  error: Error | null;
  isPending: boolean;
  onSubmit: () => void;
  onBack: () => void;
  /** Called before the flow closes without a new device. */
  onLeave: () => void;
}

export function DetailsStep({ form, type, error, isPending, onSubmit, onBack, onLeave }: Props): ReactNode {
  const isOnline = useIsOnline();
  const { noun, exampleName } = DEVICE_TYPES[type];

  function closeFlow(): void {
    onLeave();
    goBack();
  }

  return (
    <StepScreen
      stepNumber={3}
      stepCount={BIND_STEP_COUNT}
      caption="Bind a device"
      title="Give it a name"
      description="The name shows on the map and in alarms."
      leading={<BackButton onPress={onBack} />}
      footer={
        <>
          {error && (
            <Banner tone="danger" title={`The ${noun} wasn't added`} message={getErrorText(error, ERROR_TEXTS)} />
          )}
          {hasErrorCode(error, 'device_already_bound') ? (
            <RequestAccessButton imei={extractImeiDigits(form.getValues('imei'))} onRequested={closeFlow} />
          ) : (
            <Button label="Bind device" onPress={onSubmit} isLoading={isPending} isDisabled={!isOnline} />
          )}
        </>
      }
    >
      <FormField control={form.control} name="name" label="Name" placeholder={exampleName} autoCapitalize="words" />
      <FormField
        control={form.control}
        name="simNumber"
        label="SIM phone number"
        hint={`The number of the SIM card in the ${noun}, not your own.`}
        inputMode="tel"
        autoComplete="off"
      />
    </StepScreen>
  );
}
