import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { Animated, View } from 'react-native';

import { Card, type RefreshHandler, useRefreshControl } from '@/components';
import { useCurrentLeague } from '@/features/shell';

import type { Matchday } from '../queries';
import { GridHeader } from './GridHeader';
import { GridRow } from './GridRow';
import { useGridMetrics } from './useGridMetrics';

const HEADER_LINE_COUNT = 2;
const CARD_BORDERS_HEIGHT = 2;
/** Fewer than FlashList's default, because a row holds up to 20 tiles. */
const OFFSCREEN_ROW_COUNT = 3;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 80, minimumViewTime: 0 };

interface ColumnGridProps {
  matchday: Matchday;
  onColumnPress: (playerId: string) => void;
  onRefresh: RefreshHandler;
}

/** All columns of a coupon: a vertical, virtualized list inside one horizontal scroll view. */
export function ColumnGrid({ matchday, onColumnPress, onRefresh }: ColumnGridProps): ReactElement {
  const { coupon, columns } = matchday;
  const { playerId } = useCurrentLeague();
  const { refreshControl, isRefreshing } = useRefreshControl(onRefresh);
  const metrics = useGridMetrics(coupon.matches.length);
  const maxHeight = (HEADER_LINE_COUNT + columns.length) * metrics.lineHeight + CARD_BORDERS_HEIGHT;
  const [lastVisibleIndex, setLastVisibleIndex] = useState(Infinity);
  const ownColumnBelowViewport = columns.find(
    (column, index) => column.playerId === playerId && index > lastVisibleIndex,
  );

  // The native driver moves the pinned cells in the frame of the scroll, as it does sticky headers.
  const [scrollX] = useState(() => new Animated.Value(0));
  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      }),
    [scrollX],
  );
  const rowProps = { matches: coupon.matches, metrics, scrollX, onPress: onColumnPress };

  return (
    <Card padded={false} className="flex-1" style={{ maxHeight }}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={1}
        onScroll={handleScroll}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow" style={{ width: metrics.width }}>
          <GridHeader
            coupon={coupon}
            isRefreshing={isRefreshing}
            metrics={metrics}
            scrollX={scrollX}
          />
          <FlashList
            data={columns}
            keyExtractor={(column) => column.playerId}
            renderItem={({ item }) => <GridRow column={item} {...rowProps} />}
            refreshControl={refreshControl}
            drawDistance={OFFSCREEN_ROW_COUNT * metrics.lineHeight}
            maintainVisibleContentPosition={{ disabled: true }}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={({ viewableItems }) =>
              setLastVisibleIndex(viewableItems.at(-1)?.index ?? Infinity)
            }
          />
          {ownColumnBelowViewport && (
            // Hidden from screen readers, which reach the same row in the list.
            <View
              aria-hidden
              testID="pinned-row"
              className="absolute inset-x-0 -bottom-px border-t border-accent"
            >
              <GridRow column={ownColumnBelowViewport} {...rowProps} />
            </View>
          )}
        </View>
      </Animated.ScrollView>
    </Card>
  );
}
