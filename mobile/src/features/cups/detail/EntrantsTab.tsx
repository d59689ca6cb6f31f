import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, SectionHeader, VirtualizedListCard } from '@/components';

import { formatGroupName } from '../labels';
import type { CupEntrant } from '../types';
import type { CupTabProps } from './tabProps';
import { CupNotice } from './CupNotice';
import { FormatBanner } from './FormatBanner';
import { SeedRow } from './SeedRow';

function ProgressBadge({ progress }: Pick<CupEntrant, 'progress'>): ReactElement {
  const { t } = useTranslation();
  if (progress === 'champion') {
    return <Badge tone="success" icon="trophy" label={t('cups.entrants.champion')} />;
  }
  if (progress === 'playing') return <Badge tone="success" label={t('cups.entrants.playing')} />;
  return <Badge label={t('cups.entrants.eliminated')} />;
}

export function EntrantsTab({ cup, onRefresh }: CupTabProps): ReactElement {
  const { t } = useTranslation();
  return (
    <VirtualizedListCard
      data={cup.entrants}
      keyExtractor={(entrant) => entrant.playerId}
      onRefresh={onRefresh}
      header={
        <>
          <FormatBanner cup={cup} />
          <CupNotice cup={cup} />
          <SectionHeader
            title={t('cups.entrants.admitted', { matchday: cup.admitAfterMatchday })}
          />
        </>
      }
      renderRow={(entrant) => (
        <SeedRow
          player={entrant}
          seed={entrant.seed}
          isOwn={entrant.playerId === cup.me.playerId}
          subtitle={formatGroupName(entrant.groupNo)}
          trailing={
            (!cup.champion || entrant.progress === 'champion') && (
              <ProgressBadge progress={entrant.progress} />
            )
          }
        />
      )}
    />
  );
}
