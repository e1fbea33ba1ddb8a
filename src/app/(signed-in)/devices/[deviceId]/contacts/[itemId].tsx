export { PhoneEntryFormScreen as default } from '@/features/phone-entries/PhoneEntryFormScreen';
