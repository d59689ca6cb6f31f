import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenHeader, ScrollScreen } from '@/components';
import { useCurrentLeague } from '@/features/shell/currentLeague';
import { goBack } from '@/utils/navigation';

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
