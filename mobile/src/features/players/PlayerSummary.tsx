import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, getMedal, StatTile, Text } from '@/components';
import { formatPlayerName, joinLabels } from '@/utils/labels';

import type { PlayerProfile } from './queries';

const MISSING_VALUE = '–';

export function PlayerSummary({ profile }: { profile: PlayerProfile }): ReactElement {
  const { t } = useTranslation();
  const { active, rank, points } = profile;
  const { hitRate, bestPoints, matchdaysWon } = profile.statistics;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar name={profile.displayName} size={56} medal={getMedal(rank)} />
        <View className="flex-1">
          <Text role="heading" variant="title">
            {formatPlayerName(profile)}
          </Text>
          {rank !== null && (
            <Text variant="caption" tone="muted">
              {joinLabels([t('common.rank', { rank }), t('common.points', { count: points })])}
            </Text>
          )}
          {rank === null && active && (
            <Text variant="caption" tone="muted">
              {t('players.unranked')}
            </Text>
          )}
          {!active && <Badge label={t('players.inactive')} className="mt-1" />}
        </View>
      </View>
      <View className="flex-row gap-2">
        <StatTile
          value={hitRate === null ? MISSING_VALUE : `${hitRate}%`}
          label={t('players.statistics.hitRate')}
        />
        <StatTile value={bestPoints ?? MISSING_VALUE} label={t('players.statistics.bestPoints')} />
        <StatTile
          value={matchdaysWon}
          label={t('players.statistics.matchdaysWon', { count: matchdaysWon })}
        />
      </View>
    </>
  );
}
