import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader } from '@/components';
import { RulesRow } from '@/features/rules/RulesRow';
import { useCurrentLeague } from '@/features/shell';

import { DestructiveRow } from './DestructiveRow';
import { type LeagueExit, useExitLeagueMutation } from './queries';

function ExitRow({ exit }: { exit: LeagueExit }): ReactElement {
  const { t } = useTranslation();
  const league = useCurrentLeague();
  const exitLeagueMutation = useExitLeagueMutation(league, exit);

  return (
    <DestructiveRow
      icon={exit === 'leave' ? 'person-remove-outline' : 'trash-outline'}
      label={t(`profile.${exit}.action`)}
      dialog={{
        title: t(`profile.${exit}.title`, { name: league.name }),
        message: t(`profile.${exit}.message`),
        confirmLabel: t(`profile.${exit}.action`),
      }}
      mutation={exitLeagueMutation}
    />
  );
}

export function LeagueSection(): ReactElement {
  const { t } = useTranslation();
  const league = useCurrentLeague();
  const exit = league.memberCount === 1 ? 'leagueDeletion' : 'leave';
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
        {/* The key closes a dialog that was opened for the other action. */}
        <ExitRow key={exit} exit={exit} />
      </ListCard>
    </>
  );
}
