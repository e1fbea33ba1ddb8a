import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useProfile } from '@/api/profile';
import type { User } from '@/api/types';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { PersonAvatar } from '@/components/PersonAvatar';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/states';
import { useSharingSummaries } from '@/features/sharing/queries';
import { describeSharing } from '@/features/sharing/wording';
import { formatCount } from '@/lib/text';
import { formatAddress } from '@/lib/validation';
import { usePreferencesStore } from '@/stores/preferences';

import { AccountRows } from './AccountRows';
import { THEME_OPTIONS, UNIT_OPTIONS } from './options';

function describeNotifications({ mutedAlarmTypes: { length } }: User): string {
  return length === 0 ? 'All alarms on' : `${formatCount(length, 'alarm type')} off`;
}

function ProfileCard(): ReactNode {
  const { data: user, errorUpdateCount, refetch } = useProfile();
  if (!user && errorUpdateCount === 0) return <Skeleton heights={[82]} />;
  if (!user) {
    return <Banner tone="warning" title="Your profile didn't load" action={{ label: 'Try again', onPress: refetch }} />;
  }
  return (
    <RowGroup>
      <ListRow
        leading={<PersonAvatar name={user.displayName} size={56} />}
        title={user.displayName}
        subtitle={[user.email, user.phone].flatMap((address) => (address ? formatAddress(address) : [])).join('\n')}
        onPress={() => router.push('/settings/profile')}
      />
    </RowGroup>
  );
}

export function SettingsScreen(): ReactNode {
  const user = useProfile().data;
  const summaries = useSharingSummaries().data;
  const theme = usePreferencesStore((state) => state.theme);
  const version = Constants.expoConfig?.version;
  return (
    <Screen isTab title="Settings">
      <ProfileCard />
      <RowGroup title="Preferences">
        <ListRow
          icon="notifications"
          title="Notifications"
          subtitle={user && describeNotifications(user)}
          onPress={() => router.push('/settings/notifications')}
        />
        <ListRow
          icon="speedometer"
          title="Units"
          subtitle={user && UNIT_OPTIONS[user.units].description}
          onPress={() => router.push('/settings/units')}
        />
        <ListRow
          icon="color-palette"
          title="Appearance"
          subtitle={`${THEME_OPTIONS[theme].label} theme`}
          onPress={() => router.push('/settings/appearance')}
        />
        <ListRow
          icon="people"
          title="Co-guardians"
          subtitle={summaries ? describeSharing(summaries) : 'Who else can see your devices'}
          onPress={() => router.push('/settings/co-guardians')}
        />
        <ListRow
          icon="information-circle"
          title="About"
          subtitle={version ? `Version ${version}, privacy and licenses` : 'Privacy and licenses'}
          onPress={() => router.push('/settings/about')}
        />
      </RowGroup>
      <AccountRows />
    </Screen>
  );
}
