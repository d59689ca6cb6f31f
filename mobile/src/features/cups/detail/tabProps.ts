import type { RoundView } from '../roundViews';
import type { Cup } from '../types';

export interface CupTabProps {
  cup: Cup;
  rounds: RoundView[];
  onRefresh: () => Promise<unknown>;
}
