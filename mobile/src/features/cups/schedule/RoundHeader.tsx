import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/components';

import { CouponBadge } from '../CouponBadge';
import { formatRoundMatchday, formatRoundName } from '../labels';
import type { CupCoupon, CupRound } from '../types';

function openMatchday(coupon: CupCoupon): void {
  if (coupon.status === 'open')
    router.dismissTo({ pathname: '/coupon', params: { couponId: coupon.id } });
  else router.push({ pathname: '/matchdays/[couponId]', params: { couponId: coupon.id } });
}

export function RoundHeader({ round }: { round: CupRound }): ReactElement {
  const { coupon } = round;
  const matchday = formatRoundMatchday(round);
  return (
    <View className="px-4">
      <View className="min-h-12 flex-row items-center justify-between gap-3">
        <Text role="heading" variant="heading">
          {formatRoundName(round)}
        </Text>
        {coupon?.visible ? (
          <Button variant="link" label={matchday} onPress={() => openMatchday(coupon)} />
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
