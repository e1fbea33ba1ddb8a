export { AddressScreen as default } from '@/features/settings/AddressScreen';
