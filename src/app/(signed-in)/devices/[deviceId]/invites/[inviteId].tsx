export { InviteCardScreen as default } from '@/features/sharing/InviteCardScreen';
