export { NewInviteScreen as default } from '@/features/sharing/NewInviteScreen';
