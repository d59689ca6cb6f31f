export { InviteScreen as default } from '@/features/leagues/InviteScreen';
