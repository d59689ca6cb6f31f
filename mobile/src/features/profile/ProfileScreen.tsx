import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components';
import { LeagueHeader } from '@/features/shell';

import { LeagueSection } from './LeagueSection';
import { ProfileBody } from './ProfileBody';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<LeagueHeader title={t('common.tabs.profile')} />}>
      <ProfileBody>
        <LeagueSection />
      </ProfileBody>
    </Screen>
  );
}
