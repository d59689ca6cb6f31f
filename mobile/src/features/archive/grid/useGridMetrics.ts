import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useDenseFontScale } from '@/components';

/** Sizes in points, which grow with the system's text size. */
export interface GridMetrics {
  lineHeight: number;
  pinnedCellWidth: number;
  matchCellsWidth: number;
  width: number;
}

export const MATCH_CELL_GAP = 5;

const LINE_HEIGHT = 46;
const PINNED_CELL_WIDTH = 160;
const MAX_PINNED_CELL_SCREEN_RATIO = 0.48;
const MATCH_CELL_WIDTH = 30;
const TRAILING_CELL_WIDTH = 76;

export function useGridMetrics(matchCount: number): GridMetrics {
  const scale = useDenseFontScale();
  const maxPinnedCellWidth = Math.round(useWindowDimensions().width * MAX_PINNED_CELL_SCREEN_RATIO);
  const pinnedCellWidth = Math.min(PINNED_CELL_WIDTH * scale, maxPinnedCellWidth);

  return useMemo(() => {
    const matchCellsWidth =
      matchCount * (MATCH_CELL_WIDTH * scale + MATCH_CELL_GAP) + MATCH_CELL_GAP;
    return {
      lineHeight: Math.round(LINE_HEIGHT * scale),
      pinnedCellWidth,
      matchCellsWidth,
      width: pinnedCellWidth + matchCellsWidth + TRAILING_CELL_WIDTH * scale,
    };
  }, [matchCount, pinnedCellWidth, scale]);
}
