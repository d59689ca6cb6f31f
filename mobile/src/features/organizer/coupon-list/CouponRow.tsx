import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeTone, ListRow } from '@/components';
import { i18n } from '@/i18n';
import { formatShortDate } from '@/utils/dates';
import { joinLabels } from '@/utils/labels';

import { openCoupon } from '../navigation';
import type { CouponSummary } from '../queries';

const STATUS_TONES: Record<CouponSummary['status'], BadgeTone> = {
  draft: 'muted',
  open: 'accent',
  closed: 'warning',
  scored: 'muted',
};

function describeCoupon(coupon: CouponSummary): string {
  const { matchCount } = coupon;
  switch (coupon.status) {
    case 'draft':
      return i18n.t('common.matches', { count: matchCount });
    case 'open':
      return i18n.t('organizer.couponList.columnCount', { count: coupon.columnCount });
    case 'closed':
      return i18n.t('organizer.couponList.resultCount', { count: coupon.resultCount, matchCount });
    case 'scored':
      return formatShortDate(coupon.deadline);
  }
}

function StatusBadge({ coupon }: { coupon: CouponSummary }): ReactElement {
  const { t } = useTranslation();
  const { status, postponedCount } = coupon;
  if (status === 'scored' && postponedCount > 0) {
    return (
      <Badge
        tone="warning"
        label={t('organizer.couponList.postponedCount', { count: postponedCount })}
      />
    );
  }
  return <Badge tone={STATUS_TONES[status]} label={t(`organizer.status.${status}`)} />;
}

export function CouponRow({ coupon }: { coupon: CouponSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('common.matchday', { matchday: coupon.matchday })}
      subtitle={joinLabels([coupon.categoryName, describeCoupon(coupon)])}
      trailing={<StatusBadge coupon={coupon} />}
      onPress={() => openCoupon(coupon)}
    />
  );
}
