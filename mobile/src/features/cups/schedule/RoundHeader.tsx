import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/components';
import { openCouponTab } from '@/utils/navigation';
import { useSeasonNavigation } from '@/utils/useSeasonNavigation';

import { CouponBadge } from '../CouponBadge';
import { formatRoundMatchday, formatRoundName } from '../labels';
import type { CupCoupon, CupRound } from '../types';

export function RoundHeader({ round }: { round: CupRound }): ReactElement {
  const { openMatchday } = useSeasonNavigation();
  const { coupon } = round;
  const matchday = formatRoundMatchday(round);

  function openCoupon({ id, status }: CupCoupon): void {
    if (status === 'open') openCouponTab(id);
    else openMatchday(id);
  }

  return (
    <View className="px-4">
      <View className="min-h-12 flex-row items-center justify-between gap-3">
        <Text role="heading" variant="heading">
          {formatRoundName(round)}
        </Text>
        {coupon?.visible ? (
          <Button variant="link" label={matchday} onPress={() => openCoupon(coupon)} />
        ) : (
          <Text variant="caption" tone="muted" className="shrink text-right">
            {matchday}
          </Text>
        )}
      </View>
      <CouponBadge coupon={coupon} className="-mt-1 pb-3" />
    </View>
  );
}
