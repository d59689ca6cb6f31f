import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components';
import { ImageFrame } from '@/features/sharing/ImageFrame';
import { RankingExcerpt } from '@/features/sharing/RankingExcerpt';
import { ShareImageSheet } from '@/features/sharing/ShareImageSheet';
import { joinLabels } from '@/utils/labels';

import { Podium, PODIUM_STEP_COUNT } from './Podium';
import type { FilteredStandings } from './useFilteredStandings';

interface ShareStandingsSheetProps {
  standings: FilteredStandings;
  /** Omitted for the current season. */
  seasonName?: string;
  visible: boolean;
  onClose: () => void;
}

export function ShareStandingsSheet({
  standings: { query, selectedCategory },
  seasonName,
  ...sheetProps
}: ShareStandingsSheetProps): ReactElement | null {
  const { t } = useTranslation();
  if (!query.data) return null;
  const { rows, scoredCouponCount } = query.data;
  const subtitle = joinLabels([
    seasonName,
    selectedCategory?.name,
    t('standings.afterMatchdays', { count: scoredCouponCount }),
  ]);
  return (
    <ShareImageSheet
      {...sheetProps}
      title={t('standings.share.title')}
      fileName={t('standings.share.fileName')}
    >
      <ImageFrame title={t('common.tabs.standings')} subtitle={subtitle}>
        <Card padded={false}>
          <Podium rows={rows.slice(0, PODIUM_STEP_COUNT)} />
          <RankingExcerpt rows={rows.slice(PODIUM_STEP_COUNT)} />
        </Card>
      </ImageFrame>
    </ShareImageSheet>
  );
}
