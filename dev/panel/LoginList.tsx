import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { EmptyState } from '@/components/states';
import { useServices } from '@/services/ServicesProvider';
import { endSession, startSession } from '@/stores/session';

import { ErrorBanner } from './parts';
import { devClient, useTestLogins } from './queries';

export function LoginList({ onSignedIn }: { onSignedIn: () => void }): ReactNode {
  const { tokenStorage } = useServices();
  const { data: logins } = useTestLogins();
  const signIn = useMutation({
    mutationFn: async (email: string) => {
      // The request gives the app time to unmount the previous user's screens.
      endSession();
      const { token } = await devClient.createAccount({ emailOrPhone: email });
      await tokenStorage.save(token);
      startSession(token);
    },
    onSuccess: onSignedIn,
  });

  if (!logins) return null;
  if (logins.length === 0) {
    return <EmptyState icon="person" title="No test logins" message="Restart with npm run dev -- --reset." />;
  }
  return (
    <>
      {signIn.error && <ErrorBanner error={signIn.error} />}
      <RowGroup note="A tap signs in without a code.">
        {logins.map(({ email, displayName, description }) => (
          <ListRow
            key={email}
            icon="person"
            title={email}
            subtitle={`${displayName} · ${description}`}
            isDisabled={signIn.isPending}
            onPress={() => signIn.mutate(email)}
          />
        ))}
      </RowGroup>
    </>
  );
}
