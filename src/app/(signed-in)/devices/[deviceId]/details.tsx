export { DeviceDetailsScreen as default } from '@/features/device-home/DeviceDetailsScreen';
