import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, ListCard, ListRow, SectionHeader } from '@/components';
import { i18n } from '@/i18n';
import { formatShortDate } from '@/utils/dates';
import { formatCouponTitle } from '@/utils/labels';

import { openCoupon } from '../navigation';
import type { CouponSummary } from '../queries';

const STATUSES_BY_PRIORITY: CouponSummary['status'][] = ['closed', 'draft', 'scored'];

interface Task {
  icon: IconName;
  title: string;
  detail?: string;
}

function buildTask({
  status,
  deadline,
  resultCount,
  matchCount,
  postponedCount,
}: CouponSummary): Task {
  if (status === 'draft') {
    return { icon: 'document-text-outline', title: i18n.t('organizer.tasks.publishDraft') };
  }
  if (status === 'scored') {
    return {
      icon: 'calendar-outline',
      title: i18n.t('organizer.tasks.postponed', { count: postponedCount }),
      // The coupon can be of a past season, whose matchday numbers repeat.
      detail: formatShortDate(deadline),
    };
  }
  return {
    icon: 'football-outline',
    title: i18n.t(
      resultCount < matchCount ? 'organizer.tasks.enterResults' : 'organizer.tasks.confirmResults',
    ),
    detail: i18n.t('organizer.tasks.resultCount', { resultCount, matchCount }),
  };
}

function TaskRow({ coupon }: { coupon: CouponSummary }): ReactElement {
  const { icon, title, detail } = buildTask(coupon);
  return (
    <ListRow
      title={title}
      subtitle={formatCouponTitle(coupon.categoryName, coupon.matchday)}
      value={detail}
      leading={
        <View className="h-9 w-9 items-center justify-center rounded-full bg-warning-tint">
          <Icon name={icon} size={18} tone="warning" />
        </View>
      }
      onPress={() => openCoupon(coupon)}
    />
  );
}

/** One row for each draft, closed coupon and scored coupon with a postponed match. */
export function TaskList({ coupons }: { coupons: CouponSummary[] }): ReactElement | null {
  const { t } = useTranslation();
  if (coupons.length === 0) return null;
  const sortedCoupons = STATUSES_BY_PRIORITY.flatMap((status) =>
    coupons.filter((coupon) => coupon.status === status),
  );
  return (
    <>
      <SectionHeader title={t('organizer.tasks.title')} />
      <ListCard>
        {sortedCoupons.map((coupon) => (
          <TaskRow key={coupon.id} coupon={coupon} />
        ))}
      </ListCard>
    </>
  );
}
