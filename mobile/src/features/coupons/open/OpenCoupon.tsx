import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, Notice, SIGN_OPTIONS, useIsSelectorStacked } from '@/components';

import { CouponBanner } from '../CouponBanner';
import { CupTieList } from '../CupTieList';
import { type ColumnProps, useSubmittedSigns } from '../localColumn';
import { Countdown } from './Countdown';
import { OpenMatchRow } from './OpenMatchRow';

export function OpenCoupon({ playerCoupon, columnKey }: ColumnProps): ReactElement {
  const { t } = useTranslation();
  const { coupon, column, cupTies } = playerCoupon;
  const isStacked = useIsSelectorStacked(coupon.matches, SIGN_OPTIONS.length);
  const submittedSigns = useSubmittedSigns({ playerCoupon, columnKey });
  return (
    <>
      <CouponBanner coupon={coupon}>
        <Countdown deadline={coupon.deadline} />
      </CouponBanner>
      {coupon.hasDiscardedColumns && column === null && (
        <Notice tone="warning" message={t('coupons.republished')} />
      )}
      <ListCard>
        {coupon.matches.map((match) => (
          <OpenMatchRow
            key={match.id}
            match={match}
            isStacked={isStacked}
            columnKey={columnKey}
            submittedSign={submittedSigns[match.id]}
          />
        ))}
      </ListCard>
      <CupTieList cupTies={cupTies} />
    </>
  );
}
