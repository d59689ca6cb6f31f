export { NewSeasonScreen as default } from '@/features/seasons/NewSeasonScreen';
