import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, TabHeader } from '@/components';

import { useCurrentLeague } from './currentLeague';

interface LeagueHeaderProps {
  title: string;
  /** IconButton elements, shown before the organizer's button. */
  actions?: ReactNode;
}

export function LeagueHeader({ title, actions }: LeagueHeaderProps): ReactElement {
  const { t } = useTranslation();
  const league = useCurrentLeague();
  return (
    <TabHeader
      title={title}
      leagueName={league.name}
      onLeaguePress={() => router.push('/leagues')}
      actions={
        <>
          {actions}
          {league.role === 'organizer' && (
            <IconButton
              icon="options-outline"
              label={t('shell.manageLeague')}
              onPress={() => router.push('/organizer')}
            />
          )}
        </>
      }
    />
  );
}
