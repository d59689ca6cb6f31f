import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, Screen, ScreenHeader } from '@/components';
import { RulesRow } from '@/features/rules/RulesRow';

import { ProfileBody } from './ProfileBody';

/** The profile outside a league. */
export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('common.tabs.profile')} />}>
      <ProfileBody>
        <ListCard>
          <RulesRow />
        </ListCard>
      </ProfileBody>
    </Screen>
  );
}
