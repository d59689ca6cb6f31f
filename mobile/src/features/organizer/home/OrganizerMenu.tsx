import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components';

import type { OrganizerDashboard } from '../queries';

export function OrganizerMenu({ dashboard }: { dashboard: OrganizerDashboard }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ListCard>
        <ListRow
          icon="receipt-outline"
          title={t('organizer.menu.coupons')}
          value={dashboard.couponCount}
          onPress={() => router.push('/organizer/coupons')}
        />
        <ListRow
          icon="trophy-outline"
          title={t('common.tabs.cups')}
          value={dashboard.cupCount}
          onPress={() => router.push('/organizer/cups')}
        />
        <ListRow
          icon="people-outline"
          title={t('members.title')}
          value={dashboard.memberCount}
          onPress={() => router.push('/organizer/members')}
        />
        <ListRow
          icon="shield-outline"
          title={t('teams.title')}
          value={dashboard.teamCount}
          onPress={() => router.push('/organizer/teams')}
        />
        <ListRow
          icon="pricetags-outline"
          title={t('categories.title')}
          value={dashboard.categoryCount}
          onPress={() => router.push('/organizer/categories')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="flag-outline"
          title={t('seasons.title')}
          value={dashboard.seasonName}
          onPress={() => router.push('/organizer/season')}
        />
        <ListRow
          icon="time-outline"
          title={t('history.title')}
          onPress={() => router.push('/history')}
        />
        <ListRow
          icon="download-outline"
          title={t('exports.title')}
          onPress={() => router.push('/organizer/export')}
        />
      </ListCard>
    </>
  );
}
