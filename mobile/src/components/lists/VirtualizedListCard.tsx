import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { RefreshHandler } from '../layout/useRefreshControl';
import { useScrollProps } from '../layout/useScrollProps';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, so that consecutive rows of a virtualized list look like one card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <View
      className={clsx(
        'border-x border-b border-border bg-surface',
        isFirst && 'rounded-t-2xl border-t',
        isLast && 'rounded-b-2xl',
      )}
    >
      {/* iOS draws a partial border under the children, so they are clipped to its inner edge. */}
      <View
        className={clsx(
          'overflow-hidden',
          isFirst && 'rounded-t-[15px]',
          isLast && 'rounded-b-[15px]',
        )}
      >
        {children}
      </View>
    </View>
  );
}

interface VirtualizedListCardProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'onRefresh'
> {
  data: readonly Item[];
  renderRow: (item: Item, index: number) => ReactNode;
  /** Scrolls with the rows, above the card. */
  header?: ReactNode;
  /** Scrolls with the rows, below the card. */
  footer?: ReactNode;
  onRefresh?: RefreshHandler;
}

/** The scrolling body of a Screen: a FlashList with the screen's padding, drawn as one card. */
export function VirtualizedListCard<Item>({
  data,
  renderRow,
  header,
  footer,
  onRefresh,
  ...listProps
}: VirtualizedListCardProps<Item>): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <FlashList
      data={data}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === data.length - 1}>
          {renderRow(item, index)}
        </CardSegment>
      )}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListFooterComponent={footer ? <View className="gap-3 pt-3">{footer}</View> : null}
      // By default FlashList follows a visible row, which scrolls the list when rows are reordered.
      maintainVisibleContentPosition={{ disabled: true }}
      {...scrollProps}
      {...listProps}
    />
  );
}
