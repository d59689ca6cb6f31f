export { ImageFrame } from './ImageFrame';
export { RankingExcerpt } from './RankingExcerpt';
export { ShareImageSheet } from './ShareImageSheet';
