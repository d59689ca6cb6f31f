export { PlayerScreen as default } from '@/features/players/PlayerScreen';
