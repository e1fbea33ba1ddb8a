export { ComeHomeClipScreen as default } from '@/features/pets/ComeHomeClipScreen';
