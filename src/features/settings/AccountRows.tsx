import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { useConfirm } from '@/components/confirmation';
import { ListRow } from '@/components/ListRow';
import { useSignOut } from '@/features/auth/queries';
import { useIsOnline } from '@/stores/connectivity';

import { useSignOutEverywhere } from './queries';

const SIGN_OUT_QUESTION = {
  title: 'Sign out?',
  message: 'Saved data and unsent messages are removed from this phone. Your devices keep tracking.',
  confirmLabel: 'Sign out',
};

const SIGN_OUT_EVERYWHERE_QUESTION = {
  title: 'Sign out everywhere?',
  message: 'Every phone that uses your account is signed out, including this one. Your devices keep tracking.',
  confirmLabel: 'Sign out all',
  isDestructive: true,
};

export function AccountRows(): ReactNode {
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const signOutEverywhere = useSignOutEverywhere();
  return (
    <RowGroup title="Account">
      <ListRow
        icon="log-out"
        title="Sign out"
        trailing={null}
        isDisabled={signOut.isPending}
        onPress={async () => (await confirm(SIGN_OUT_QUESTION)) && signOut.mutate()}
      />
      <ListRow
        icon="shield-checkmark"
        title="Sign out everywhere"
        subtitle="If a phone is lost or stolen"
        trailing={null}
        isDisabled={!isOnline || signOutEverywhere.isPending}
        onPress={async () => (await confirm(SIGN_OUT_EVERYWHERE_QUESTION)) && signOutEverywhere.mutate()}
      />
      <ListRow
        icon="trash"
        color="danger"
        title="Delete account"
        onPress={() => router.push('/settings/delete-account')}
      />
    </RowGroup>
  );
}
