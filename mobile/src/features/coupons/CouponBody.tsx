import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coupon } from '@/api';
import { Notice, ScrollBody } from '@/components';

import { ClosedCoupon } from './closed/ClosedCoupon';
import { CouponSelector } from './CouponSelector';
import type { ColumnProps } from './localColumn';
import { ColumnFooter } from './open/ColumnFooter';
import { OpenCoupon } from './open/OpenCoupon';
import { useServerClock } from './useServerClock';

interface CouponBodyProps extends ColumnProps {
  /** Every coupon that the tab offers. */
  coupons: Coupon[];
  onRefresh: () => Promise<unknown>;
}

/** Shows one coupon, and turns it read-only at its deadline without waiting for the server. */
export function CouponBody({ coupons, onRefresh, ...columnProps }: CouponBodyProps): ReactElement {
  const { t } = useTranslation();
  const { id, status, deadline } = columnProps.playerCoupon.coupon;
  const isOverdue = useServerClock((now) => status === 'open' && now >= Date.parse(deadline));
  const isEditable = status === 'open' && !isOverdue;

  useEffect(() => {
    if (isOverdue) void onRefresh();
  }, [isOverdue, onRefresh]);

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        {coupons.every((coupon) => coupon.status !== 'open') && (
          <Notice icon="football-outline" message={t('coupons.noneOpen.title')} />
        )}
        {coupons.length > 1 && <CouponSelector coupons={coupons} selectedId={id} />}
        {isEditable ? <OpenCoupon {...columnProps} /> : <ClosedCoupon {...columnProps} />}
      </ScrollBody>
      {isEditable && <ColumnFooter {...columnProps} />}
    </>
  );
}
