import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Column, Match } from '@/api';
import { ListCard, MatchTeams, PickTile, Text } from '@/components';

import { ResultSign } from '../ResultSign';

interface MatchResultListProps {
  matches: Match[];
  /** Shown beside the results. */
  picks?: Column['picks'];
}

function SignHeading({ label }: { label: string }): ReactElement {
  return (
    <Text variant="overline" dense className="w-14 text-center">
      {label}
    </Text>
  );
}

export function MatchResultList({ matches, picks }: MatchResultListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <View className="flex-row items-center bg-inset py-2 pl-4 pr-2">
        <Text variant="overline" className="flex-1">
          {t('archive.column.match')}
        </Text>
        <SignHeading label={t('archive.column.result')} />
        {picks && <SignHeading label={t('archive.column.pick')} />}
      </View>
      {matches.map((match, index) => (
        <View key={match.id} className="flex-row items-center py-2 pl-4 pr-2">
          <MatchTeams home={match.homeTeam} away={match.awayTeam} />
          <View className="w-14">
            <ResultSign match={match} />
          </View>
          {picks && (
            <View className="w-14 items-center">
              <PickTile pick={picks[index]} />
            </View>
          )}
        </View>
      ))}
    </ListCard>
  );
}
