import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Coupon } from '@/api';
import { BannerCard, Text } from '@/components';

interface CouponBannerProps {
  coupon: Coupon;
  children: ReactNode;
}

export function CouponBanner({ coupon, children }: CouponBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BannerCard>
      <View>
        <Text variant="overline" numberOfLines={2}>
          {coupon.category.name}
        </Text>
        <Text role="heading" variant="title">
          {t('common.matchday', { matchday: coupon.matchday })}
        </Text>
      </View>
      {children}
    </BannerCard>
  );
}
