import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';
import { getServerTime } from '@/store/serverClock';
import { formatRelativeDateTime } from '@/utils/dates';

import type { CupCoupon } from './types';

interface CouponBadgeProps {
  coupon: CupCoupon | null;
  className?: string;
}

/** What a round is waiting for: its coupon's deadline, then its results. */
export function CouponBadge({ coupon, className }: CouponBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (coupon === null || coupon.status === 'scored') return null;
  const label =
    coupon.status === 'open'
      ? t('cups.coupon.open', {
          deadline: formatRelativeDateTime(coupon.deadline, getServerTime()),
        })
      : t('cups.coupon.closed');
  return <Badge tone="warning" icon="time-outline" label={label} className={className} />;
}
