export { SchoolGuardScreen as default } from '@/features/school-guard/SchoolGuardScreen';
