import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardSegment, FilterChips, Text, useScrollProps } from '@/components';
import { formatList } from '@/utils/text';

import { CupNotice } from '../detail/CupNotice';
import type { CupTabProps } from '../detail/tabProps';
import { buildScheduleItems, type ScheduleItem } from './buildScheduleItems';
import { RoundHeader } from './RoundHeader';
import { ScheduleTieRow } from './ScheduleTieRow';

function ScheduleRow({ cupId, item }: { cupId: string; item: ScheduleItem }): ReactElement {
  const { t } = useTranslation();
  if (item.type === 'round') return <RoundHeader round={item.round} />;
  if (item.type === 'tie') return <ScheduleTieRow cupId={cupId} tie={item.tie} />;
  return (
    <Text variant="caption" tone="muted" className="px-4 py-2.5 text-center">
      {t('cups.schedule.resting', { count: item.names.length, names: formatList(item.names) })}
    </Text>
  );
}

export function ScheduleTab({ cup, rounds, onRefresh }: CupTabProps): ReactElement {
  const { t } = useTranslation();
  const scrollProps = useScrollProps(onRefresh);
  const listRef = useRef<FlashListRef<ScheduleItem>>(null);
  const [isOwnOnly, setIsOwnOnly] = useState(false);
  const isEntrant = cup.me.tie !== null;
  const items = buildScheduleItems(cup, rounds, isEntrant && isOwnOnly);
  const currentIndex = items.findIndex(
    (item) => item.type === 'round' && item.round.round === cup.currentRound?.round,
  );
  // FlashList applies `initialScrollIndex` with estimated row heights.
  function alignCurrentRound(): void {
    if (currentIndex > 0) void listRef.current?.scrollToIndex({ index: currentIndex });
  }

  return (
    <>
      <View className={clsx('gap-3 px-4 pt-2', isEntrant && 'border-b border-border pb-2')}>
        <CupNotice cup={cup} />
        {isEntrant && (
          <FilterChips
            label={t('cups.schedule.filter')}
            options={[
              { value: false, label: t('cups.schedule.all') },
              { value: true, label: t('cups.schedule.mine') },
            ]}
            value={isOwnOnly}
            onChange={setIsOwnOnly}
          />
        )}
      </View>
      <FlashList
        // A new filter starts again from the current round.
        key={String(isOwnOnly)}
        ref={listRef}
        {...scrollProps}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        initialScrollIndex={currentIndex > 0 ? currentIndex : undefined}
        onLoad={alignCurrentRound}
        renderItem={({ item, index }) => {
          const isFirst = item.type === 'round';
          const isLast = index === items.length - 1 || items[index + 1]?.type === 'round';
          return (
            <View className={isFirst && index > 0 ? 'pt-3' : 'pt-0'}>
              <CardSegment isFirst={isFirst} isLast={isLast}>
                <ScheduleRow cupId={cup.id} item={item} />
              </CardSegment>
            </View>
          );
        }}
      />
    </>
  );
}
