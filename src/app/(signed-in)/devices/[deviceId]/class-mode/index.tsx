export { ClassModeScreen as default } from '@/features/class-mode/ClassModeScreen';
