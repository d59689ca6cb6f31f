export { MatchdayScreen as default } from '@/features/archive/matchday/MatchdayScreen';
