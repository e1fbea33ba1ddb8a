export { ClassSlotFormScreen as default } from '@/features/class-mode/ClassSlotFormScreen';
