import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader, SkeletonForm } from '@/components';
import { QueryBoundary } from '@/features/shell';

import { useCupFormOptionsQuery } from '../queries';
import { CupForm } from './CupForm';

/** Edits the cup of the `cupId` route parameter, or creates a cup when the route has none. */
export function CupFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { cupId } = useLocalSearchParams<{ cupId?: string }>();
  const query = useCupFormOptionsQuery(cupId);
  const header = (
    <ScreenHeader
      title={t(cupId ? 'cups.form.editTitle' : 'cups.manage.create')}
      fallbackHref="/cups"
    />
  );

  if (query.data?.initialValues) {
    return (
      <CupForm
        header={header}
        options={query.data}
        initialValues={query.data.initialValues}
        cupId={cupId}
      />
    );
  }
  return (
    <Screen header={header}>
      <QueryBoundary query={query} skeleton={<SkeletonForm />}>
        {() => (
          <EmptyState
            icon="receipt-outline"
            title={t('cups.form.noCategoryTitle')}
            message={t('cups.form.noCategoryMessage')}
            action={{
              label: t('cups.form.noCategoryAction'),
              onPress: () => router.replace('/organizer/coupons/new'),
            }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
