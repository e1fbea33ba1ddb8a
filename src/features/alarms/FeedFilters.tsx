import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Device } from '@/api/types';
import { Pill } from '@/components/Pill';
import { OptionSheet, type Option } from '@/components/Sheet';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { space } from '@/theme';

import { ALARM_TYPES, listAlarmTypes } from './alarmTypes';
import { formatUnreadCount, type AlarmFilter, type AlarmType } from './feed';
import { useUnreadAlarms } from './queries';

const ALL_DEVICES = { value: undefined, label: 'All devices', icon: 'apps' } as const;
const ALL_TYPES = { value: undefined, label: 'All types', icon: 'funnel' } as const;

interface Props {
  devices: Device[];
  filter: AlarmFilter;
  onChange: (filter: AlarmFilter) => void;
}

export function FeedFilters({ devices, filter, onChange }: Props): ReactNode {
  const [openSheet, setOpenSheet] = useState<'device' | 'type' | null>(null);
  const unreadCounts = useUnreadAlarms().data?.countsByDevice ?? {};
  const selectedDevice = devices.find(({ id }) => id === filter.deviceId);
  const selectedType = filter.type ? ALARM_TYPES[filter.type] : ALL_TYPES;

  const deviceOptions: Option<string | undefined>[] = devices.map(({ id, name, type }) => ({
    value: id,
    label: name,
    icon: DEVICE_TYPES[type].icon,
    description: unreadCounts[id] ? formatUnreadCount(unreadCounts[id]) : undefined,
  }));
  const deviceTypes = (selectedDevice ? [selectedDevice] : devices).map(({ type }) => type);
  const typeOptions: Option<AlarmType | undefined>[] = listAlarmTypes(deviceTypes).map((type) => ({
    value: type,
    ...ALARM_TYPES[type],
  }));

  return (
    <View style={styles.row}>
      <Pill
        label={selectedDevice?.name ?? ALL_DEVICES.label}
        icon={selectedDevice ? DEVICE_TYPES[selectedDevice.type].icon : ALL_DEVICES.icon}
        iconColor={selectedDevice?.type ?? 'textMuted'}
        onPress={() => setOpenSheet('device')}
      />
      <Pill
        label={selectedType.label}
        icon={selectedType.icon}
        iconColor={filter.type ? 'accent' : 'textMuted'}
        onPress={() => setOpenSheet('type')}
      />
      <OptionSheet
        title="Device"
        isOpen={openSheet === 'device'}
        onClose={() => setOpenSheet(null)}
        options={[ALL_DEVICES, ...deviceOptions]}
        value={filter.deviceId}
        onChange={(deviceId) => onChange({ ...filter, deviceId })}
      />
      <OptionSheet
        title="Alarm type"
        isOpen={openSheet === 'type'}
        onClose={() => setOpenSheet(null)}
        options={[ALL_TYPES, ...typeOptions]}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
});
