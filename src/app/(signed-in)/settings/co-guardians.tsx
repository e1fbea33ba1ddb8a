export { CoGuardiansScreen as default } from '@/features/sharing/CoGuardiansScreen';
