export { ReceivedInviteScreen as default } from '@/features/sharing/ReceivedInviteScreen';
