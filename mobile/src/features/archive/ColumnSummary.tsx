import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Schemas } from '@/api';
import { Badge, Icon, PickStrip, Text } from '@/components';
import { openCouponTab } from '@/utils/navigation';
import { useSeasonNavigation } from '@/utils/useSeasonNavigation';

type PlayerMatchday = Schemas['PlayerMatchday'];

interface ColumnSummaryProps {
  column: PlayerMatchday;
  /** Shown after the matchday number. */
  caption?: string;
  children?: ReactNode;
}

function StatusBadges({ column }: { column: PlayerMatchday }): ReactElement | null {
  const { t } = useTranslation();
  const isOpen = column.status === 'open';
  const isInProgress = column.status === 'closed';
  const isMissing = column.picks.length === 0;
  if (!isInProgress && !isMissing && !column.carriedOver) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {isInProgress && <Badge tone="accent" icon="radio-outline" label={t('archive.inProgress')} />}
      {column.carriedOver && <Badge tone="warning" icon="repeat" label={t('common.carriedOver')} />}
      {isMissing && isOpen && <Badge tone="warning" label={t('archive.notSubmitted')} />}
      {isMissing && !isOpen && <Badge label={t('archive.noColumn')} />}
    </View>
  );
}

/** A list row with one player's picks and points on a coupon. It opens that coupon. */
export function ColumnSummary({ column, caption, children }: ColumnSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { openMatchday } = useSeasonNavigation();
  const { picks, points } = column;
  const isOpen = column.status === 'open';

  function openCoupon(): void {
    if (isOpen) openCouponTab(column.couponId);
    else openMatchday(column.couponId);
  }

  return (
    <Pressable
      role="button"
      onPress={openCoupon}
      className="gap-2 bg-surface p-3 active:opacity-70"
    >
      <View className="flex-row items-center gap-1.5">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="bodyStrong">{t('common.matchday', { matchday: column.matchday })}</Text>
          <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
            {caption}
          </Text>
        </View>
        <Text variant="caption" tone="muted">
          {!isOpen && (
            <Text tabular variant="heading" weight="bold">
              {points}{' '}
            </Text>
          )}
          {isOpen ? t('archive.open') : t('common.pointsUnit', { count: points })}
        </Text>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </View>
      {picks.length > 0 && (
        <PickStrip picks={Array.from({ length: column.matchCount }, (_, index) => picks[index])} />
      )}
      {children}
      <StatusBadges column={column} />
    </Pressable>
  );
}
