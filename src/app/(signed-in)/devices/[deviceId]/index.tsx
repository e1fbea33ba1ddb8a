export { DeviceHomeScreen as default } from '@/features/device-home/DeviceHomeScreen';
