import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenHeader, ScrollScreen } from '@/components';
import { goBack } from '@/utils/navigation';

import { useCurrentLeague } from '../currentLeague';
import { StackLayout } from './StackLayout';

export function OrganizerLayout(): ReactElement {
  const { t } = useTranslation();
  if (useCurrentLeague().role === 'organizer') return <StackLayout />;
  return (
    <ScrollScreen header={<ScreenHeader title={t('shell.manageLeague')} />}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('shell.noAccess')}
        message={t('errors.not_an_organizer')}
        action={{ label: t('shell.goBack'), onPress: () => goBack('/') }}
      />
    </ScrollScreen>
  );
}
