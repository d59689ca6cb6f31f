import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, showToast, SkeletonList } from '@/components';
import { useDevice } from '@/device';
import { QueryBoundary } from '@/features/shell';

import { useCupQuery } from '../queries';
import type { Cup } from '../types';
import { buildShareText } from './buildShareText';
import { CupTabs } from './CupTabs';

export function CupScreen(): ReactElement {
  const { t } = useTranslation();
  const { shareText } = useDevice();
  const { cupId } = useLocalSearchParams<{ cupId: string }>();
  const query = useCupQuery(cupId);
  const { data } = query;

  function shareCup(cup: Cup): void {
    shareText(buildShareText(cup)).catch(() => showToast(t('errors.unknown'), 'error'));
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={data?.name ?? t('cups.title')}
          fallbackHref="/cups"
          action={
            data && {
              icon: 'share-outline',
              label: t('common.actions.share'),
              onPress: () => shareCup(data),
            }
          }
        />
      }
    >
      <QueryBoundary query={query} skeleton={<SkeletonList withBanner />}>
        {(cup) => <CupTabs cup={cup} onRefresh={query.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}
