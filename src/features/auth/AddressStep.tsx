import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { getErrorText } from '@/api/errors';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { StepScreen } from '@/components/StepScreen';
import { Text } from '@/components/Text';
import { FormField } from '@/components/TextField';
import { DEVICE_TYPE_NAMES, DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { addressSchema } from '@/lib/validation';
import { useIsOnline } from '@/stores/connectivity';
import { space } from '@/theme';

import { useRequestCode } from './queries';

const formSchema = z.object({ address: addressSchema });
const ERROR_TEXTS = { invalid_input: "That doesn't look like an e-mail address or phone number." };

interface Props {
  initialAddress: string;
  onCodeSent: (address: string) => void;
}

export function AddressStep({ initialAddress, onCodeSent }: Props): ReactNode {
  const isOnline = useIsOnline();
  const requestCode = useRequestCode();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { address: initialAddress } });
  const submit = form.handleSubmit(({ address }) =>
    requestCode.mutate(address, {
      onSuccess: () => onCodeSent(address),
      onError: (error) => form.setError('address', { message: getErrorText(error, ERROR_TEXTS) }),
    }),
  );

  return (
    <StepScreen
      stepNumber={1}
      stepCount={2}
      caption="Sign in or sign up"
      title="Keep them all in sight"
      description="We'll send you a 6-digit code. There's no password to remember."
      leading={
        <View style={styles.wordmark}>
          <BrandMark size={28} />
          <Text variant="heading">Keepsight</Text>
        </View>
      }
      footer={<Button label="Send code" onPress={submit} isLoading={requestCode.isPending} isDisabled={!isOnline} />}
    >
      <FormField
        control={form.control}
        name="address"
        label="E-mail or phone number"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <View style={styles.deviceTypes}>
        {DEVICE_TYPE_NAMES.map((type) => (
          <ListRow
            key={type}
            icon={DEVICE_TYPES[type].icon}
            color={type}
            title={DEVICE_TYPES[type].label}
            subtitle={DEVICE_TYPES[type].summary}
            style={styles.deviceType}
          />
        ))}
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginRight: space.xxl },
  deviceTypes: { marginTop: space.md },
  deviceType: { paddingHorizontal: 0, paddingVertical: space.sm },
});
