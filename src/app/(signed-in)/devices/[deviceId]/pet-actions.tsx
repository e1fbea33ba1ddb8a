export { PetActionsScreen as default } from '@/features/pets/PetActionsScreen';
