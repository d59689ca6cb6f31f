import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen, SkeletonList } from '@/components';
import { buildCouponShareText } from '@/features/sharing/buildCouponShareText';
import { useShareText } from '@/features/sharing/useShareText';
import { LeagueHeader, QueryBoundary, useCurrentLeague } from '@/features/shell';
import { getServerTime } from '@/store/serverClock';
import { useUserId } from '@/store/session';

import { CouponBody } from './CouponBody';
import { NoCouponBody } from './NoCouponBody';
import { usePlayerDashboardQuery } from './queries';
import { RefusalNotice } from './queue/RefusalNotice';

export function CouponScreen(): ReactElement {
  const { t } = useTranslation();
  const shareText = useShareText();
  const { couponId } = useLocalSearchParams<{ couponId?: string }>();
  const league = useCurrentLeague();
  const userId = useUserId();
  const query = usePlayerDashboardQuery();

  const coupons = query.data?.coupons ?? [];
  const selected =
    coupons.find(({ coupon }) => coupon.id === couponId) ??
    // Offline, the first cached coupon can be past its deadline.
    coupons.find(({ coupon }) => Date.parse(coupon.deadline) > getServerTime()) ??
    coupons[0];
  const shareButton = selected?.coupon.status === 'open' && (
    <IconButton
      icon="share-outline"
      label={t('coupons.share.action')}
      onPress={() => shareText(buildCouponShareText(selected.coupon, league.name))}
    />
  );

  return (
    <Screen header={<LeagueHeader title={t('common.tabs.coupon')} actions={shareButton} />}>
      <RefusalNotice />
      <QueryBoundary query={query} skeleton={<SkeletonList withBanner rowCount={8} />}>
        {(dashboard) =>
          selected && userId ? (
            <CouponBody
              playerCoupon={selected}
              columnKey={{ userId, couponId: selected.coupon.id }}
              coupons={coupons.map(({ coupon }) => coupon)}
              onRefresh={query.refetch}
            />
          ) : (
            <NoCouponBody dashboard={dashboard} onRefresh={query.refetch} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
