import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Team } from '@/api';
import { BottomSheet } from '@/components';

import { toFixtureTeam } from './matches';
import { TeamPicker } from './TeamPicker';
import type { Fixture } from './types';

export type PartialMatch = Partial<Pick<Fixture, 'home' | 'away'>>;

interface MatchTeamsSheetProps {
  teams: Team[];
  couponMatches: Fixture[];
  initialMatch?: PartialMatch;
  onComplete: (match: Fixture) => void;
  onClose: () => void;
}

/** Asks for each side that `initialMatch` lacks, home first. */
export function MatchTeamsSheet({
  teams,
  couponMatches,
  initialMatch = {},
  onComplete,
  onClose,
}: MatchTeamsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [match, setMatch] = useState(initialMatch);
  const side = match.home ? 'away' : 'home';
  const opponent = match.home ?? match.away;

  function selectTeam(team: Team): void {
    const { home, away }: PartialMatch = { ...match, [side]: toFixtureTeam(team) };
    if (home && away) {
      onComplete({ home, away, externalId: null });
      onClose();
    } else {
      setMatch({ home });
    }
  }

  return (
    <BottomSheet
      visible
      fullHeight
      title={t(`editor.teamPicker.${side}`)}
      subtitle={
        opponent
          ? t('editor.teamPicker.opponent', { name: opponent.name })
          : t('editor.teamPicker.firstTeam')
      }
      onClose={onClose}
    >
      <TeamPicker
        teams={teams}
        couponMatches={couponMatches}
        opponent={opponent}
        onSelect={selectTeam}
      />
    </BottomSheet>
  );
}
