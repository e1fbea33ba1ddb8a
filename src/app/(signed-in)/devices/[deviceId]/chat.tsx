export { DeviceChatScreen as default } from '@/features/chat/ThreadScreen';
