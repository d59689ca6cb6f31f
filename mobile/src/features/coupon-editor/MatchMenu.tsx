import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Team } from '@/api';
import { BottomSheet, Button, ListCard, ListRow } from '@/components';

import { formatFixture, moveMatch, replaceMatch } from './matches';
import { MatchTeamsSheet, type PartialMatch } from './MatchTeamsSheet';
import type { Fixture } from './types';

interface MatchMenuProps {
  matches: Fixture[];
  teams: Team[];
  index: number;
  onChange: (matches: Fixture[]) => void;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** The actions on the match at `index`. It stays open after a move, so that moves can repeat. */
export function MatchMenu({
  matches,
  teams,
  index,
  onChange,
  onIndexChange,
  onClose,
}: MatchMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const [keptSide, setKeptSide] = useState<PartialMatch | null>(null);
  const match = matches[index];
  if (!match) return null;
  const { home, away } = match;

  function moveToIndex(newIndex: number): void {
    onChange(moveMatch(matches, index, newIndex));
    onIndexChange(newIndex);
  }

  function replaceWith(...replacements: Fixture[]): void {
    onChange(replaceMatch(matches, index, ...replacements));
    onClose();
  }

  if (keptSide) {
    return (
      <MatchTeamsSheet
        teams={teams}
        couponMatches={matches}
        initialMatch={keptSide}
        onComplete={replaceWith}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      visible
      title={formatFixture(match)}
      subtitle={t('editor.matchMenu.position', { order: index + 1, count: matches.length })}
      onClose={onClose}
    >
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          className="flex-1"
          icon="arrow-up"
          label={t('editor.matchMenu.moveUp')}
          disabled={index === 0}
          onPress={() => moveToIndex(index - 1)}
        />
        <Button
          variant="secondary"
          className="flex-1"
          icon="arrow-down"
          label={t('editor.matchMenu.moveDown')}
          disabled={index === matches.length - 1}
          onPress={() => moveToIndex(index + 1)}
        />
      </View>
      <ListCard>
        <ListRow
          icon="swap-vertical"
          title={t('editor.matchMenu.swap')}
          chevron={false}
          onPress={() => replaceWith({ home: away, away: home, externalId: null })}
        />
        <ListRow
          icon="home-outline"
          title={t('editor.matchMenu.replaceHome')}
          onPress={() => setKeptSide({ away })}
        />
        <ListRow
          icon="bus-outline"
          title={t('editor.matchMenu.replaceAway')}
          onPress={() => setKeptSide({ home })}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('editor.matchMenu.remove')}
          chevron={false}
          onPress={() => replaceWith()}
        />
      </ListCard>
    </BottomSheet>
  );
}
