import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, SkeletonList } from '@/components';
import { useShareText } from '@/features/sharing/useShareText';
import { QueryBoundary } from '@/features/shell';

import { useCupQuery } from '../queries';
import { buildShareText } from './buildShareText';
import { CupTabs } from './CupTabs';

export function CupScreen(): ReactElement {
  const { t } = useTranslation();
  const shareText = useShareText();
  const { cupId } = useLocalSearchParams<{ cupId: string }>();
  const query = useCupQuery(cupId);
  const { data } = query;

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
              onPress: () => shareText(buildShareText(data)),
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
