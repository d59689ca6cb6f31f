import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { League } from '@/api';
import { type ButtonAction, EmptyState, ScrollBody, SectionHeader } from '@/components';
import { useCurrentLeague } from '@/features/shell';
import { i18n } from '@/i18n';

import { LatestCouponCard } from './closed/LatestCouponCard';
import type { PlayerDashboard } from './queries';

interface NoCouponBodyProps {
  dashboard: PlayerDashboard;
  onRefresh: () => Promise<unknown>;
}

function getNextStep(
  league: League,
  dashboard: PlayerDashboard,
): { message: string; action?: ButtonAction } {
  const message = i18n.t(
    `coupons.noneOpen.${dashboard.startsFromNextCoupon ? 'lateJoiner' : league.role}`,
  );
  if (league.role === 'player') return { message };
  if (league.memberCount === 1) {
    return {
      message: i18n.t('coupons.noneOpen.newLeague'),
      action: {
        label: i18n.t('coupons.noneOpen.invite'),
        icon: 'person-add-outline',
        onPress: () => router.push('/organizer'),
      },
    };
  }
  return {
    message,
    action: {
      label: i18n.t('coupons.noneOpen.prepare'),
      icon: 'add',
      onPress: () => router.push('/organizer/coupons/new'),
    },
  };
}

export function NoCouponBody({ dashboard, onRefresh }: NoCouponBodyProps): ReactElement {
  const { t } = useTranslation();
  const league = useCurrentLeague();
  return (
    <ScrollBody onRefresh={onRefresh}>
      <EmptyState
        icon="football-outline"
        title={t('coupons.noneOpen.title')}
        {...getNextStep(league, dashboard)}
      />
      {dashboard.latestClosed && (
        <>
          <SectionHeader title={t('coupons.latest.title')} />
          <LatestCouponCard playerCoupon={dashboard.latestClosed} />
        </>
      )}
    </ScrollBody>
  );
}
