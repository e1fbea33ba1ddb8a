export { LostModeScreen as default } from '@/features/pets/LostModeScreen';
