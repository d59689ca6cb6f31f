import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardSegment, Text, useScrollProps } from '@/components';
import { getServerTime } from '@/store/serverClock';
import { formatRelativeDay } from '@/utils/dates';

import { EventRow } from './EventRow';
import type { AuditEvent } from './queries';

interface EventListProps {
  events: AuditEvent[];
  footer: ReactElement | null;
  onEndReached: () => void;
  onRefresh: () => Promise<unknown>;
}

/** One card for each day, under the day's name. */
export function EventList({
  events,
  footer,
  onEndReached,
  onRefresh,
}: EventListProps): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  const days = events.map((event) => formatRelativeDay(event.createdAt, getServerTime()));
  return (
    <FlashList
      {...scrollProps}
      data={events}
      keyExtractor={(event) => String(event.id)}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      ListFooterComponent={footer}
      renderItem={({ item: event, index }) => {
        const isFirstOfDay = days[index] !== days[index - 1];
        return (
          <View>
            {isFirstOfDay && (
              <Text
                role="heading"
                variant="overline"
                className={index === 0 ? 'pb-2' : 'pb-2 pt-5'}
              >
                {days[index]}
              </Text>
            )}
            <CardSegment isFirst={isFirstOfDay} isLast={days[index] !== days[index + 1]}>
              <EventRow event={event} />
            </CardSegment>
          </View>
        );
      }}
    />
  );
}
