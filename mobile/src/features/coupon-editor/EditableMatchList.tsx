import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Team } from '@/api';
import { IconButton, ListCard } from '@/components';

import { formatFixture, listRepeatedTeamNames } from './matches';
import { MatchMenu } from './MatchMenu';
import { MatchRow } from './MatchRow';
import type { Fixture } from './types';

interface EditableMatchListProps {
  matches: Fixture[];
  teams: Team[];
  onChange: (matches: Fixture[]) => void;
}

export function EditableMatchList({
  matches,
  teams,
  onChange,
}: EditableMatchListProps): ReactElement {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const repeatedNames = listRepeatedTeamNames(matches);

  function getWarning({ home, away }: Fixture): string | undefined {
    const isRepeated = repeatedNames.includes(home.name) || repeatedNames.includes(away.name);
    return isRepeated ? t('editor.matches.repeatedBadge') : undefined;
  }

  return (
    <>
      <ListCard>
        {matches.map((match, index) => (
          <MatchRow
            key={index}
            match={match}
            order={index + 1}
            warning={getWarning(match)}
            trailing={
              <IconButton
                variant="plain"
                tone="muted"
                icon="ellipsis-horizontal"
                label={t('editor.matchMenu.open', { match: formatFixture(match) })}
                onPress={() => setSelectedIndex(index)}
              />
            }
          />
        ))}
      </ListCard>
      {selectedIndex !== null && (
        <MatchMenu
          matches={matches}
          teams={teams}
          index={selectedIndex}
          onChange={onChange}
          onIndexChange={setSelectedIndex}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </>
  );
}
