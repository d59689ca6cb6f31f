import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ButtonAction, EmptyState, ScrollBody, SectionHeader } from '@/components';
import { useNextOrganizerAction } from '@/features/organizer/useNextOrganizerAction';
import { useCurrentLeague } from '@/features/shell';

import { LatestCouponCard } from './closed/LatestCouponCard';
import type { PlayerDashboard } from './queries';

function NoOpenCoupon(props: { message: string; action?: ButtonAction }): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon="football-outline" title={t('coupons.noneOpen.title')} {...props} />;
}

function OrganizerNoOpenCoupon({ message }: { message: string }): ReactElement {
  const action = useNextOrganizerAction();
  return <NoOpenCoupon message={message} action={action} />;
}

interface NoCouponBodyProps {
  dashboard: PlayerDashboard;
  onRefresh: () => Promise<unknown>;
}

export function NoCouponBody({ dashboard, onRefresh }: NoCouponBodyProps): ReactElement {
  const { t } = useTranslation();
  const { role, memberCount } = useCurrentLeague();
  const audience = dashboard.startsFromNextCoupon ? 'lateJoiner' : role;
  const message = t(`coupons.noneOpen.${memberCount === 1 ? 'newLeague' : audience}`);
  return (
    <ScrollBody onRefresh={onRefresh}>
      {role === 'organizer' ? (
        <OrganizerNoOpenCoupon message={message} />
      ) : (
        <NoOpenCoupon message={message} />
      )}
      {dashboard.latestClosed && (
        <>
          <SectionHeader title={t('coupons.latest.title')} />
          <LatestCouponCard playerCoupon={dashboard.latestClosed} />
        </>
      )}
    </ScrollBody>
  );
}
