import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Animated, View } from 'react-native';

import { useIsNarrowScreen } from '@/components';

export const LINE_HEIGHT = 46;
/** The width of a PickTile. */
export const MATCH_CELL_WIDTH = 30;
const MATCH_CELL_GAP = 5;
const TRAILING_CELL_WIDTH = 76;

interface GridLineProps {
  /** The grid's horizontal scroll offset. */
  scrollX: Animated.Value;
  /** Must be opaque, because the match cells pass under the pinned cell. */
  backgroundClass: string;
  pinnedCell: ReactNode;
  trailingCell?: ReactNode;
  /** One cell for each match, MATCH_CELL_WIDTH wide. */
  children: ReactNode;
}

function usePinnedCellWidth(): number {
  return useIsNarrowScreen() ? 148 : 160;
}

export function useGridWidth(matchCount: number): number {
  const matchCellsWidth = MATCH_CELL_GAP + matchCount * (MATCH_CELL_WIDTH + MATCH_CELL_GAP);
  return usePinnedCellWidth() + matchCellsWidth + TRAILING_CELL_WIDTH;
}

/** One line of the grid. Its first cell is translated by `scrollX`, so it stays at the left edge. */
export function GridLine({
  scrollX,
  backgroundClass,
  pinnedCell,
  trailingCell,
  children,
}: GridLineProps): ReactElement {
  const width = usePinnedCellWidth();
  return (
    <View
      className={clsx('flex-row border-b border-border', backgroundClass)}
      style={{ height: LINE_HEIGHT }}
    >
      <Animated.View style={{ width, zIndex: 1, transform: [{ translateX: scrollX }] }}>
        <View
          className={clsx(
            'grow flex-row items-center gap-1.5 border-r border-border px-2.5',
            backgroundClass,
          )}
        >
          {pinnedCell}
        </View>
      </Animated.View>
      <View
        className="flex-row items-center"
        style={{ gap: MATCH_CELL_GAP, paddingHorizontal: MATCH_CELL_GAP }}
      >
        {children}
      </View>
      <View className="flex-1 items-end justify-center pr-2.5">{trailingCell}</View>
    </View>
  );
}
