export { PlaybackScreen as default } from '@/features/playback/PlaybackScreen';
