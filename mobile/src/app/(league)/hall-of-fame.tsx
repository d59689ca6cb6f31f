export { HallOfFameScreen as default } from '@/features/seasons/HallOfFameScreen';
