import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, SectionHeader, VirtualizedListCard } from '@/components';
import { useCurrentLeague } from '@/features/shell';

import { openCupEditor } from '../navigation';
import type { CupTabProps } from './tabProps';
import { CupNotice } from './CupNotice';
import { CutLine } from './CutLine';
import { FormatBanner } from './FormatBanner';
import { SeedRow } from './SeedRow';

/** The provisional cut: who would be admitted by today's standings. */
export function CandidatesTab({ cup, onRefresh }: CupTabProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentLeague();
  return (
    <VirtualizedListCard
      data={cup.candidates}
      keyExtractor={(candidate) => candidate.playerId}
      onRefresh={onRefresh}
      header={
        <>
          <FormatBanner cup={cup} />
          <CupNotice cup={cup} />
          {role === 'organizer' && (
            <Button
              variant="secondary"
              icon="create-outline"
              label={t('cups.manage.edit')}
              onPress={() => openCupEditor(cup.id)}
            />
          )}
          {cup.candidates.length > 0 && <SectionHeader title={t('cups.entrants.provisional')} />}
        </>
      }
      renderRow={(candidate) => (
        <>
          <SeedRow
            player={candidate}
            seed={candidate.seed}
            isOwn={candidate.playerId === cup.me.playerId}
            value={t('common.points', { count: candidate.points })}
          />
          {candidate.seed === cup.admitTopN && (
            <CutLine label={t('cups.entrants.cut', { count: cup.admitTopN })} />
          )}
        </>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="podium-outline"
          title={t('cups.entrants.emptyTitle')}
          message={t('cups.entrants.emptyMessage')}
        />
      }
    />
  );
}
