export { FenceListScreen as default } from '@/features/fences/FenceListScreen';
