export { BindScreen as default } from '@/features/bind/BindScreen';
