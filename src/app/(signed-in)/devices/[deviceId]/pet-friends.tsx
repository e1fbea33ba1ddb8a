export { PetFriendsScreen as default } from '@/features/friends/PetFriendsScreen';
