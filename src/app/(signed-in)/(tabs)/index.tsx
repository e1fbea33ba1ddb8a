export { DeviceListScreen as default } from '@/features/devices/DeviceListScreen';
