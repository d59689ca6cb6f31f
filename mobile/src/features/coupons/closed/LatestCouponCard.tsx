import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, PickStrip, Text } from '@/components';
import { formatCouponTitle } from '@/utils/labels';

import type { PlayerCoupon } from '../queries';
import { ColumnOriginBadge } from './ColumnOriginBadge';

export function LatestCouponCard({ playerCoupon }: { playerCoupon: PlayerCoupon }): ReactElement {
  const { t } = useTranslation();
  const { coupon, column } = playerCoupon;
  return (
    <Card className="gap-3" onPress={() => router.push(`/matchdays/${coupon.id}`)}>
      <View className="flex-row items-center gap-2">
        <Text variant="bodyStrong" className="flex-1">
          {formatCouponTitle(coupon.category.name, coupon.matchday)}
        </Text>
        <Text tabular variant="title">
          {column?.points ?? 0}
        </Text>
        <Text variant="caption" tone="muted">
          {t('coupons.latest.outOf', { matchCount: coupon.matches.length })}
        </Text>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </View>
      {column && (
        <PickStrip
          picks={coupon.matches.map(({ id }) => column.picks.find(({ matchId }) => matchId === id))}
        />
      )}
      {!column?.submittedAt && <ColumnOriginBadge column={column} />}
    </Card>
  );
}
