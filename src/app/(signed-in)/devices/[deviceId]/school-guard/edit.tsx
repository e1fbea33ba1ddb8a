export { GuardEditorScreen as default } from '@/features/school-guard/GuardEditorScreen';
