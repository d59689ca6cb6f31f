import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Numeral, Text } from '@/components';

import type { PlayerCoupon } from '../queries';
import { ColumnOriginBadge } from './ColumnOriginBadge';

export function ProvisionalScore({ playerCoupon }: { playerCoupon: PlayerCoupon }): ReactElement {
  const { t } = useTranslation();
  const { coupon, column } = playerCoupon;
  const playedCount = coupon.matches.filter(({ result }) => result && result !== 'void').length;
  const points = column?.points ?? 0;
  const rank = points > 0 ? column?.rank : null;

  return (
    <View className="gap-2">
      {playedCount > 0 ? (
        <View accessible className="flex-row items-baseline gap-1.5">
          <Numeral value={points} />
          <Text variant="caption" tone="muted" className="flex-1">
            {t('common.pointsUnit', { count: points })}{' '}
            {t('coupons.closed.afterMatches', { count: playedCount })}
            {rank ? ` · ${t('coupons.closed.rankOfDay', { rank })}` : ''}
          </Text>
        </View>
      ) : (
        <Text variant="caption" tone="muted">
          {t('coupons.closed.awaitingResults')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        {playedCount > 0 ? (
          <Badge tone="accent" icon="radio-outline" label={t('coupons.closed.liveBadge')} />
        ) : (
          <Badge icon="lock-closed-outline" label={t('coupons.closed.badge')} />
        )}
        <ColumnOriginBadge column={column} />
      </View>
    </View>
  );
}
