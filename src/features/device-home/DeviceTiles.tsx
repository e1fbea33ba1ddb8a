import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Device, DeviceType } from '@/api/types';
import { AlarmsTile } from '@/features/alarms/AlarmsTile';
import { ChatTile } from '@/features/chat/ChatTile';
import { ClassModeTile } from '@/features/class-mode/ClassModeTile';
import { CommandsTile } from '@/features/commands/CommandsTile';
import { FencesTile } from '@/features/fences/FencesTile';
import { FriendsTile } from '@/features/friends/FriendsTile';
import { LostModeTile } from '@/features/pets/LostModeTile';
import { PetActionsTile } from '@/features/pets/PetActionsTile';
import { PetProfileTile } from '@/features/pets/PetProfileTile';
import { PhoneEntriesTile } from '@/features/phone-entries/PhoneEntriesTile';
import { PlaybackTile } from '@/features/playback/PlaybackTile';
import { ReportsTile } from '@/features/reports/ReportsTile';
import { SchoolGuardTile } from '@/features/school-guard/SchoolGuardTile';
import { space } from '@/theme';

const TILES: Record<DeviceType, ComponentType<{ device: Device }>[]> = {
  vehicle: [PlaybackTile, CommandsTile, FencesTile, AlarmsTile, ReportsTile, PhoneEntriesTile],
  watch: [
    ChatTile,
    SchoolGuardTile,
    PhoneEntriesTile,
    ClassModeTile,
    FencesTile,
    AlarmsTile,
    PlaybackTile,
    ReportsTile,
    FriendsTile,
    CommandsTile,
  ],
  pet: [
    PetActionsTile,
    LostModeTile,
    FencesTile,
    FriendsTile,
    PlaybackTile,
    AlarmsTile,
    ReportsTile,
    PetProfileTile,
    CommandsTile,
  ],
};

export function DeviceTiles({ device }: { device: Device }): ReactNode {
  return (
    <View style={styles.grid}>
      {TILES[device.type].map((Tile, index) => (
        <Tile key={index} device={device} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md } });
