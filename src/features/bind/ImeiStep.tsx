import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeviceType } from '@/api/types';
import { Button } from '@/components/Button';
import { useCardStyle } from '@/components/Card';
import { PermissionBanner, usePermission } from '@/components/permissions';
import { BackButton } from '@/components/ScreenFrame';
import { StepScreen } from '@/components/StepScreen';
import { FormField } from '@/components/TextField';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { triggerHaptic } from '@/lib/haptics';
import { useServices } from '@/services/ServicesProvider';

import { BIND_STEP_COUNT, type BindForm } from './bindForm';
import { imeiSchema } from './imei';

interface Props {
  form: BindForm;
  type: DeviceType;
  onBack: () => void;
  onNext: () => void;
}

export function ImeiStep({ form, type, onBack, onNext }: Props): ReactNode {
  const { Scanner } = useServices();
  const cardStyle = useCardStyle();
  const camera = usePermission('camera');
  const [isScanning, setIsScanning] = useState(false);

  function setImei(text: string): void {
    form.setValue('imei', text, { shouldDirty: true });
    form.clearErrors('imei');
  }

  function handleScan(text: string): void {
    // A label has other barcodes too, so the camera stays on until it sees an IMEI.
    const imei = imeiSchema.safeParse(text).data;
    if (!imei) return;
    triggerHaptic('succeed');
    setIsScanning(false);
    setImei(imei);
  }

  async function submit(): Promise<void> {
    if (await form.trigger('imei')) onNext();
  }

  return (
    <StepScreen
      stepNumber={2}
      stepCount={BIND_STEP_COUNT}
      caption="Bind a device"
      title="Scan or type its IMEI"
      description={`The 15 digits are on the ${DEVICE_TYPES[type].noun}'s label and on its box.`}
      leading={<BackButton onPress={onBack} />}
      footer={<Button label="Continue" onPress={submit} />}
    >
      <FormField control={form.control} name="imei" label="IMEI" isMono inputMode="numeric" onChangeText={setImei} />
      {isScanning && (
        <View style={[cardStyle, styles.scanner]}>
          <Scanner onScan={handleScan} style={StyleSheet.absoluteFill} />
        </View>
      )}
      <Button
        label={isScanning ? 'Stop scanning' : 'Scan the barcode'}
        icon={isScanning ? 'close' : 'scan'}
        variant="secondary"
        onPress={async () => setIsScanning(!isScanning && (await camera.request()))}
      />
      <PermissionBanner
        name="camera"
        icon="camera"
        title="The camera is off"
        message="Allow it to scan, or type the IMEI."
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({ scanner: { height: 240 } });
