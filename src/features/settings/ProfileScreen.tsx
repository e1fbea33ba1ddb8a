import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorText } from '@/api/errors';
import { useProfile, useUpdateProfile } from '@/api/profile';
import type { User } from '@/api/types';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { QueryFallback } from '@/components/states';
import { FormField } from '@/components/TextField';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { goBack } from '@/lib/navigation';
import { formatPhoneNumber } from '@/lib/phone';
import { nameSchema } from '@/lib/validation';
import { useIsOnline } from '@/stores/connectivity';

const formSchema = z.object({ displayName: nameSchema });

function ProfileForm({ user }: { user: User }): ReactNode {
  const isOnline = useIsOnline();
  const update = useUpdateProfile();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName: user.displayName } });
  const { isDirty } = form.formState;
  const releaseGuard = useDiscardGuard(isDirty);
  const save = form.handleSubmit((values) =>
    update.mutate(values, {
      onSuccess: () => {
        releaseGuard();
        goBack();
      },
      onError: (error) => form.setError('displayName', { message: getErrorText(error) }),
    }),
  );

  return (
    <Screen
      title="Profile"
      footer={<Button label="Save" onPress={save} isLoading={update.isPending} isDisabled={!isOnline || !isDirty} />}
    >
      <FormField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Shown to co-guardians and on a child's watch."
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
      <RowGroup
        title="Sign in with"
        note="Urgent alarms also reach you here when the app is closed. Your phone number lets you call a child's watch."
      >
        <ListRow
          icon="mail"
          title={user.email ? 'E-mail' : 'Add an e-mail address'}
          subtitle={user.email ?? 'A second way to sign in'}
          isDisabled={!isOnline}
          onPress={() => router.push('/settings/address?kind=email')}
        />
        <ListRow
          icon="call"
          title={user.phone ? 'Phone' : 'Add a phone number'}
          subtitle={user.phone ? formatPhoneNumber(user.phone) : 'A second way to sign in'}
          isDisabled={!isOnline}
          onPress={() => router.push('/settings/address?kind=phone')}
        />
      </RowGroup>
    </Screen>
  );
}

export function ProfileScreen(): ReactNode {
  const query = useProfile();
  if (query.data) return <ProfileForm user={query.data} />;
  return (
    <Screen title="Profile">
      <QueryFallback query={query} />
    </Screen>
  );
}
