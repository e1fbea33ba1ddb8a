export { HolidayScreen as default } from '@/features/school-guard/HolidayScreen';
