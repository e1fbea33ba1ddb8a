export { PhoneEntriesScreen as default } from '@/features/phone-entries/PhoneEntriesScreen';
