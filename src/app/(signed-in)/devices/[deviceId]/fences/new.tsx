export { NewFenceScreen as default } from '@/features/fences/NewFenceScreen';
