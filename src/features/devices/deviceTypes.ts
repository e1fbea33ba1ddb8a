import type { DeviceType } from '@/api/types';
import type { IconName } from '@/components/Icon';

interface DeviceTypeDescription {
  icon: IconName;
  label: string;
  /** The hardware, in the middle of a sentence. */
  noun: string;
  summary: string;
  exampleName: string;
}

export const DEVICE_TYPES: Record<DeviceType, DeviceTypeDescription> = {
  vehicle: {
    icon: 'car-sport',
    label: 'Vehicle tracker',
    noun: 'tracker',
    summary: 'Live location, trips and theft alarms',
    exampleName: 'Family car',
  },
  watch: {
    icon: 'watch',
    label: "Child's watch",
    noun: 'watch',
    summary: 'Voice chat, school guard and SOS',
    exampleName: "Your child's name",
  },
  pet: {
    icon: 'paw',
    label: 'Pet collar',
    noun: 'collar',
    summary: 'Safe area, come-home call and lost mode',
    exampleName: "Your pet's name",
  },
};

export const DEVICE_TYPE_NAMES: DeviceType[] = ['vehicle', 'watch', 'pet'];
