import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Screen, ScreenHeader, ScrollBody, SkeletonList } from '@/components';
import { QueryBoundary } from '@/features/shell';

import { InviteCode } from '../InviteCode';
import { openNewCoupon } from '../navigation';
import { type OrganizerDashboard, useOrganizerDashboardQuery } from '../queries';
import { Onboarding } from './Onboarding';
import { OpenCouponCard } from './OpenCouponCard';
import { OrganizerMenu } from './OrganizerMenu';
import { TaskList } from './TaskList';

function DashboardContent({ dashboard }: { dashboard: OrganizerDashboard }): ReactElement {
  const { t } = useTranslation();
  const { openCoupons, awaitingResults, drafts, hasPublishedCoupon } = dashboard;

  if (!hasPublishedCoupon) {
    return (
      <>
        <Onboarding dashboard={dashboard} />
        <TaskList coupons={awaitingResults} />
        <OrganizerMenu dashboard={dashboard} />
      </>
    );
  }
  return (
    <>
      {openCoupons.map((progress) => (
        <OpenCouponCard
          key={progress.coupon.id}
          progress={progress}
          withCategory={dashboard.categoryCount > 1}
        />
      ))}
      <TaskList coupons={[...awaitingResults, ...drafts]} />
      <Button
        icon="add"
        label={t('organizer.prepareMatchday', { matchday: dashboard.nextMatchday })}
        onPress={openNewCoupon}
      />
      <OrganizerMenu dashboard={dashboard} />
      <Card>
        <InviteCode inviteCode={dashboard.inviteCode} />
      </Card>
    </>
  );
}

export function OrganizerHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOrganizerDashboardQuery();
  return (
    <Screen header={<ScreenHeader title={t('shell.manageLeague')} />}>
      <QueryBoundary query={query} skeleton={<SkeletonList withBanner />}>
        {(dashboard) => (
          <ScrollBody onRefresh={query.refetch}>
            <DashboardContent dashboard={dashboard} />
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
