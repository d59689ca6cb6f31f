import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen } from '@/components';
import { LeagueHeader } from '@/features/shell';

import { ShareStandingsSheet } from './ShareStandingsSheet';
import { StandingsBody } from './StandingsBody';
import { useFilteredStandings } from './useFilteredStandings';

export function StandingsScreen(): ReactElement {
  const { t } = useTranslation();
  const standings = useFilteredStandings();
  const [isShareSheetVisible, setIsShareSheetVisible] = useState(false);
  const shareButton = Boolean(standings.query.data?.scoredCouponCount) && (
    <IconButton
      icon="share-outline"
      label={t('standings.share.title')}
      onPress={() => setIsShareSheetVisible(true)}
    />
  );
  return (
    <Screen header={<LeagueHeader title={t('common.tabs.standings')} actions={shareButton} />}>
      <StandingsBody standings={standings} />
      <ShareStandingsSheet
        standings={standings}
        visible={isShareSheetVisible}
        onClose={() => setIsShareSheetVisible(false)}
      />
    </Screen>
  );
}
