import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { useConfirm } from '@/components/confirmation';
import { SwitchRow } from '@/components/ListRow';
import { PermissionBanner } from '@/components/permissions';
import { Screen } from '@/components/Screen';
import { QueryView, Skeleton } from '@/components/states';
import { ALARM_TYPES } from '@/features/alarms/alarmTypes';
import type { AlarmType } from '@/features/alarms/feed';
import { useIsOnline } from '@/stores/connectivity';

import { useAccountPreferences } from './queries';

const GROUP_TITLES = ['Every device', 'School', 'Vehicle'] as const;

const SWITCHES: Record<AlarmType, { group: (typeof GROUP_TITLES)[number]; description: string }> = {
  sos: { group: 'Every device', description: 'Someone presses the SOS button' },
  fenceOut: { group: 'Every device', description: 'It leaves a fence or safe area' },
  fenceIn: { group: 'Every device', description: 'It enters a fence or safe area' },
  lowBattery: { group: 'Every device', description: 'It needs charging soon' },
  deviceOffline: { group: 'Every device', description: 'No signal for 30 minutes' },
  schoolLate: { group: 'School', description: '15 minutes after school starts' },
  schoolArrive: { group: 'School', description: 'The watch reaches school' },
  schoolLeave: { group: 'School', description: 'The watch leaves school' },
  powerCut: { group: 'Vehicle', description: 'The tracker loses vehicle power' },
  vibration: { group: 'Vehicle', description: 'The vehicle is shaken or hit' },
  overspeed: { group: 'Vehicle', description: 'Faster than its speed limit' },
};

const MUTE_SOS_QUESTION = {
  title: 'Turn off SOS notifications?',
  message: "You won't get a notification, e-mail or text message when someone presses SOS.",
  confirmLabel: 'Turn off',
  isDestructive: true,
};

export function NotificationsScreen(): ReactNode {
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const [query, savePreferences] = useAccountPreferences();

  async function setEnabled(type: AlarmType, isEnabled: boolean): Promise<void> {
    if (type === 'sos' && !isEnabled && !(await confirm(MUTE_SOS_QUESTION))) return;
    const otherMutedTypes = query.data?.mutedAlarmTypes.filter((other) => other !== type) ?? [];
    savePreferences({ mutedAlarmTypes: isEnabled ? otherMutedTypes : [...otherMutedTypes, type] });
  }

  return (
    <Screen title="Notifications" subtitle="An alarm that is off still shows in the Alarms tab.">
      <PermissionBanner
        name="notifications"
        title="Notifications are off on this phone"
        message="Urgent alarms still reach you by e-mail or text message."
      />
      <QueryView query={query} skeleton={<Skeleton heights={[310, 186]} />}>
        {({ mutedAlarmTypes }) =>
          GROUP_TITLES.map((title) => (
            <RowGroup key={title} title={title}>
              {(Object.keys(SWITCHES) as AlarmType[])
                .filter((type) => SWITCHES[type].group === title)
                .map((type) => (
                  <SwitchRow
                    key={type}
                    icon={ALARM_TYPES[type].icon}
                    title={ALARM_TYPES[type].label}
                    subtitle={SWITCHES[type].description}
                    value={!mutedAlarmTypes.includes(type)}
                    isDisabled={!isOnline}
                    onChange={(isEnabled) => setEnabled(type, isEnabled)}
                  />
                ))}
            </RowGroup>
          ))
        }
      </QueryView>
    </Screen>
  );
}
