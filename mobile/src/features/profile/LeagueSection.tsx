import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader } from '@/components';
import { RulesRow } from '@/features/rules/RulesRow';
import { useCurrentLeague } from '@/features/shell';

import { DestructiveRow } from './DestructiveRow';
import { useLeaveLeagueMutation } from './queries';

export function LeagueSection(): ReactElement {
  const { t } = useTranslation();
  const league = useCurrentLeague();
  const leaveLeagueMutation = useLeaveLeagueMutation(league);
  return (
    <>
      <SectionHeader title={league.name} />
      <ListCard>
        {league.role === 'organizer' && (
          <ListRow
            icon="options-outline"
            title={t('shell.manageLeague')}
            onPress={() => router.push('/organizer')}
          />
        )}
        <RulesRow />
        <ListRow
          icon="time-outline"
          title={t('history.title')}
          onPress={() => router.push('/history')}
        />
        <ListRow
          icon="ribbon-outline"
          title={t('seasons.hallOfFame.title')}
          onPress={() => router.push('/hall-of-fame')}
        />
        <ListRow
          icon="swap-horizontal-outline"
          title={t('profile.switchLeague')}
          onPress={() => router.push('/leagues')}
        />
        <DestructiveRow
          icon="person-remove-outline"
          label={t('profile.leave.action')}
          dialog={{
            title: t('profile.leave.title', { name: league.name }),
            message: t('profile.leave.message'),
            confirmLabel: t('profile.leave.action'),
          }}
          mutation={leaveLeagueMutation}
        />
      </ListCard>
    </>
  );
}
