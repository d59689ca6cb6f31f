import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coupon } from '@/api';
import { FilterChips } from '@/components';
import { formatCouponTitle } from '@/utils/labels';

interface CouponSelectorProps {
  coupons: Coupon[];
  selectedId: string;
}

export function CouponSelector({ coupons, selectedId }: CouponSelectorProps): ReactElement {
  const { t } = useTranslation();
  const hasSeveralCategories = new Set(coupons.map(({ category }) => category.id)).size > 1;
  return (
    <FilterChips
      label={t('coupons.selectorLabel')}
      options={coupons.map((coupon) => ({
        value: coupon.id,
        label: hasSeveralCategories
          ? formatCouponTitle(coupon.category.name, coupon.matchday)
          : t('common.matchday', { matchday: coupon.matchday }),
        icon: coupon.status === 'open' ? 'time-outline' : 'lock-closed-outline',
      }))}
      value={selectedId}
      onChange={(couponId) => router.setParams({ couponId })}
    />
  );
}
