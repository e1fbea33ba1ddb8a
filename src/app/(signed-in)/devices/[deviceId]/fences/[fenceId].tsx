export { FenceScreen as default } from '@/features/fences/FenceScreen';
