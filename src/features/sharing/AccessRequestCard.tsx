import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/confirmation';
import { ListRow } from '@/components/ListRow';
import { PersonAvatar } from '@/components/PersonAvatar';
import { showErrorToast, showToast } from '@/components/toast';
import { formatAddress } from '@/lib/validation';
import { useIsOnline } from '@/stores/connectivity';
import { ThemeProvider } from '@/theme';

import { useAnswerAccessRequest, type AccessRequest } from './queries';
import { SHARING_ERROR_TEXTS } from './wording';

export function AccessRequestCard({ request }: { request: AccessRequest }): ReactNode {
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const mutation = useAnswerAccessRequest(request.id);
  const { displayName, deviceName } = request;
  const address = formatAddress(request.address);
  const isDisabled = !isOnline || mutation.isPending;

  function sendAnswer(answer: 'approve' | 'decline', successText: string): void {
    // The answer unmounts this card, which would drop callbacks that are passed to `mutate`.
    mutation.mutateAsync(answer).then(
      () => showToast(successText),
      (error) => showErrorToast(error, SHARING_ERROR_TEXTS),
    );
  }

  async function approveRequest(): Promise<void> {
    const title = `Let ${displayName} see ${deviceName}?`;
    const message = `They get its live location and history. Anyone can choose any name, so approve only if you know ${address}.`;
    if (await confirm({ title, message, confirmLabel: 'Give access' }))
      sendAnswer('approve', `${displayName} is now a co-guardian`);
  }

  return (
    <ThemeProvider accent={request.deviceType}>
      <Card>
        <ListRow
          leading={<PersonAvatar name={displayName} size={40} />}
          title={displayName}
          subtitle={`${address}\nAsks to see ${deviceName}`}
          style={styles.row}
        />
        <ButtonRow>
          <Button
            label="Decline"
            variant="secondary"
            isDisabled={isDisabled}
            onPress={() => sendAnswer('decline', 'Request declined')}
          />
          <Button label="Approve" isDisabled={isDisabled} onPress={approveRequest} />
        </ButtonRow>
      </Card>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 } });
