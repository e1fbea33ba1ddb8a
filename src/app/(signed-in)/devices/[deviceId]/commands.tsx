export { CommandsScreen as default } from '@/features/commands/CommandsScreen';
