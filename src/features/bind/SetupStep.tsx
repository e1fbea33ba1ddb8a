import { useQuery } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fetchJson } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { BackButton } from '@/components/ScreenFrame';
import { QueryView } from '@/components/states';
import { StepScreen } from '@/components/StepScreen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { getSmsUrl, openUrl } from '@/lib/links';
import { formatPhoneNumber } from '@/lib/phone';
import { useIsOnline } from '@/stores/connectivity';
import { space } from '@/theme';

import { BIND_STEP_COUNT, type BindValues } from './bindForm';
import { getSetupMessages, type SetupMessage } from './setupMessages';

function MessageCard({
  message: { purpose, text },
  simNumber,
}: {
  message: SetupMessage;
  simNumber: string;
}): ReactNode {
  async function copyText(): Promise<void> {
    await Clipboard.setStringAsync(text);
    showToast('Copied');
  }

  async function composeSms(): Promise<void> {
    if (!(await openUrl(getSmsUrl(simNumber, text)))) showToast("This phone can't send text messages.", 'danger');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {purpose}
        </Text>
        <Text variant="mono" selectable>
          {text}
        </Text>
      </View>
      <IconButton icon="copy-outline" label={`Copy ${text}`} onPress={copyText} />
      <IconButton icon="send" color="accent" label={`Send ${text}`} onPress={composeSms} />
    </Card>
  );
}

interface Props {
  values: BindValues;
  error: Error | null;
  isPending: boolean;
  onSubmit: () => void;
  onBack: () => void;
}

export function SetupStep({ values: { type, simNumber }, error, isPending, onSubmit, onBack }: Props): ReactNode {
  const isOnline = useIsOnline();
  const { noun } = DEVICE_TYPES[type];
  const addressQuery = useQuery({
    queryKey: ['gateway-address'],
    queryFn: () => fetchJson<Schemas['GatewayAddressRead']>('/gateway-address'),
    refetchInterval: false,
  });
  const isKnownUnit = hasErrorCode(error, 'device_offline');

  return (
    <StepScreen
      stepNumber={3}
      stepCount={BIND_STEP_COUNT}
      caption="Setup help"
      title={`Connect the ${noun}`}
      description={`Text this to ${formatPhoneNumber(simNumber)}, wait about a minute, then try again.`}
      leading={<BackButton onPress={onBack} />}
      footer={<Button label="Try again" onPress={onSubmit} isLoading={isPending} isDisabled={!isOnline} />}
    >
      <Banner
        tone="warning"
        title={isKnownUnit ? `The ${noun} is offline` : `The ${noun} hasn't connected yet`}
        message="Check that it's charged and switched on, and that its SIM has mobile data and no PIN."
      />
      <QueryView query={addressQuery}>
        {(address) => (
          <>
            {getSetupMessages(type, address).map((message) => (
              <MessageCard key={message.text} message={message} simNumber={simNumber} />
            ))}
            <Text variant="caption" color="textMuted">
              {`If its manual gives other commands, use the server ${address.host} and port ${type === 'vehicle' ? address.gt06Port : address.watchPort}. It may also need your mobile operator's APN.`}
            </Text>
          </>
        )}
      </QueryView>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.md },
  texts: { flex: 1, gap: 2 },
});
