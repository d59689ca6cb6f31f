import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, Numeral, ProgressBar, Text } from '@/components';
import { getServerTime } from '@/store/serverClock';
import { formatRelativeDay } from '@/utils/dates';
import { formatCouponTitle } from '@/utils/labels';

import { openCoupon } from '../navigation';
import { type SubmissionProgress, useShareCouponMutation } from '../queries';
import { MissingPlayers } from './MissingPlayers';

function ColumnCount({ progress }: { progress: SubmissionProgress }): ReactElement {
  const { t } = useTranslation();
  const { coupon, recipientCount } = progress;
  if (coupon.columnCount === 0) {
    return (
      <Text variant="heading" className="flex-1">
        {t('organizer.openCoupon.noColumns')}
      </Text>
    );
  }
  return (
    <View accessible className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
      <Numeral value={coupon.columnCount} />
      <Text tone="muted">
        {t('organizer.openCoupon.columns', { count: coupon.columnCount, recipientCount })}
      </Text>
    </View>
  );
}

interface OpenCouponCardProps {
  progress: SubmissionProgress;
  withCategory: boolean;
}

export function OpenCouponCard({ progress, withCategory }: OpenCouponCardProps): ReactElement {
  const { t } = useTranslation();
  const shareCouponMutation = useShareCouponMutation();
  const { coupon, recipientCount } = progress;
  const { matchday, columnCount } = coupon;
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="overline" className="shrink">
          {withCategory
            ? formatCouponTitle(coupon.categoryName, matchday)
            : t('organizer.openCoupon.title', { matchday })}
        </Text>
        <Text variant="caption" tone="muted">
          {t('organizer.openCoupon.closes', {
            day: formatRelativeDay(coupon.deadline, getServerTime()),
          })}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <ColumnCount progress={progress} />
        <IconButton
          icon="create-outline"
          label={t('organizer.openCoupon.edit')}
          onPress={() => openCoupon(coupon)}
        />
        <IconButton
          icon="share-outline"
          label={t('coupons.share.action')}
          loading={shareCouponMutation.isPending}
          onPress={() => shareCouponMutation.mutate(coupon.id)}
        />
      </View>
      <ProgressBar
        value={columnCount}
        max={recipientCount}
        label={t('organizer.openCoupon.progressLabel')}
      />
      <MissingPlayers progress={progress} />
    </Card>
  );
}
