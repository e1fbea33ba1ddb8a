export { WatchFriendsScreen as default } from '@/features/friends/WatchFriendsScreen';
