import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, ScrollBody } from '@/components';

import { CupNotice } from '../detail/CupNotice';
import { FeaturedTie } from '../detail/FeaturedTie';
import type { CupTabProps } from '../detail/tabProps';
import { Bracket } from './Bracket';
import { ChampionCard } from './ChampionCard';

export function BracketTab({ cup, rounds, onRefresh }: CupTabProps): ReactElement {
  const { t } = useTranslation();
  const knockoutRounds = rounds.filter((round) => round.kind !== 'group');
  const currentIndex = knockoutRounds.findIndex(({ round }) => round === cup.currentRound?.round);
  const hasOnlyFinal = knockoutRounds.length === 1;
  // The user's next knockout tie, or else the final.
  const featured = knockoutRounds
    .flatMap((round) => round.ties.map((tie) => ({ round, tie })))
    .find(({ tie }) => (tie.isOwn && tie.winner === null) || tie.stage === 'final');
  const hasKnownPlayer = Boolean(featured?.tie.playerA ?? featured?.tie.playerB);
  const showsFeatured = hasOnlyFinal || (hasKnownPlayer && !cup.champion);

  return (
    <ScrollBody onRefresh={onRefresh}>
      <CupNotice cup={cup} />
      {cup.champion && (
        <ChampionCard champion={cup.champion} isOwn={cup.me.progress === 'champion'} />
      )}
      {featured && showsFeatured && <FeaturedTie cupId={cup.id} {...featured} />}
      {!hasOnlyFinal && (
        <Bracket
          cupId={cup.id}
          rounds={knockoutRounds}
          initialIndex={cup.champion ? knockoutRounds.length - 1 : Math.max(currentIndex, 0)}
        />
      )}
      <Notice message={t('cups.bracket.drawRule')} />
    </ScrollBody>
  );
}
