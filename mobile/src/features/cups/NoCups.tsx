import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';
import { useCurrentLeague } from '@/features/shell';

import { openNewCup } from './navigation';

export function NoCups(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentLeague();
  return (
    <EmptyState
      icon="trophy-outline"
      title={t('cups.empty.title')}
      message={t(`cups.empty.${role}`)}
      action={
        role === 'organizer'
          ? { label: t('cups.empty.create'), icon: 'add', onPress: openNewCup }
          : undefined
      }
    />
  );
}
