export { DeviceLayout as default } from '@/features/devices/DeviceLayout';
