import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { Animated, View } from 'react-native';

import { Card } from '@/components';
import { useCurrentLeague } from '@/features/shell';

import type { Matchday } from '../queries';
import { GridHeader } from './GridHeader';
import { LINE_HEIGHT, useGridWidth } from './GridLine';
import { GridRow } from './GridRow';

const HEADER_LINE_COUNT = 2;
const CARD_BORDERS_HEIGHT = 2;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 80, minimumViewTime: 0 };

interface ColumnGridProps {
  matchday: Matchday;
  onColumnPress: (playerId: string) => void;
}

/**
 * All columns of a coupon: a vertical, virtualized list inside one horizontal scroll view. It has
 * no pull to refresh, whose indicator would be centred on the list's full width, off screen.
 */
export function ColumnGrid({ matchday, onColumnPress }: ColumnGridProps): ReactElement {
  const { coupon, columns } = matchday;
  const { playerId } = useCurrentLeague();
  const width = useGridWidth(coupon.matches.length);
  const maxHeight = (HEADER_LINE_COUNT + columns.length) * LINE_HEIGHT + CARD_BORDERS_HEIGHT;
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
  const rowProps = { matches: coupon.matches, scrollX, onPress: onColumnPress };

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
        <View className="grow" style={{ width }}>
          <GridHeader coupon={coupon} scrollX={scrollX} />
          <FlashList
            data={columns}
            keyExtractor={(column) => column.playerId}
            renderItem={({ item }) => <GridRow column={item} {...rowProps} />}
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
