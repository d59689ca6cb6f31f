import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Animated, View } from 'react-native';

import { type GridMetrics, MATCH_CELL_GAP } from './useGridMetrics';

/** What every line of one grid shares. */
export interface GridLayoutProps {
  metrics: GridMetrics;
  /** The grid's horizontal scroll offset. */
  scrollX: Animated.Value;
}

interface GridLineProps extends GridLayoutProps {
  /** Must be opaque, because the match cells pass under the pinned cell. */
  backgroundClass: string;
  pinnedCell: ReactNode;
  trailingCell?: ReactNode;
  /** One cell for each match, with the class `flex-1`. */
  children: ReactNode;
}

/** One line of the grid. Its first cell is translated by `scrollX`, so it stays at the left edge. */
export function GridLine({
  metrics,
  scrollX,
  backgroundClass,
  pinnedCell,
  trailingCell,
  children,
}: GridLineProps): ReactElement {
  return (
    <View
      className={clsx('flex-row border-b border-border', backgroundClass)}
      style={{ height: metrics.lineHeight }}
    >
      <Animated.View
        style={{ width: metrics.pinnedCellWidth, zIndex: 1, transform: [{ translateX: scrollX }] }}
      >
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
        style={{
          width: metrics.matchCellsWidth,
          gap: MATCH_CELL_GAP,
          paddingHorizontal: MATCH_CELL_GAP,
        }}
      >
        {children}
      </View>
      <View className="flex-1 items-end justify-center pr-2.5">{trailingCell}</View>
    </View>
  );
}
