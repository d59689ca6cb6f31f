import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { ListCard, ListRow, Text } from '@/components';
import { openCup } from '@/features/cups/navigation';
import { Trophy } from '@/features/cups/Trophy';
import { Podium } from '@/features/standings/Podium';
import { formatDate } from '@/utils/dates';
import { formatPlayerName, joinLabels } from '@/utils/labels';

export function PastSeasonCard({ season }: { season: Schemas['PastSeason'] }): ReactElement {
  const { t } = useTranslation();
  const { startedAt, endedAt } = season;
  return (
    <ListCard>
      <View>
        <View className="px-4 pt-4">
          <Text variant="overline">{t('seasons.title')}</Text>
          <Text role="heading" variant="title">
            {season.name}
          </Text>
          <Text variant="caption" tone="muted">
            {joinLabels([formatDate(startedAt), endedAt && formatDate(endedAt)], ' – ')}
          </Text>
        </View>
        <Podium rows={season.podium} />
      </View>
      {season.cupWinners.map(({ cupId, cupName, champion }) => (
        <ListRow
          key={cupId}
          leading={<Trophy size={22} />}
          title={formatPlayerName(champion)}
          subtitle={cupName}
          onPress={() => openCup(cupId, season.id)}
        />
      ))}
      <ListRow
        icon="podium-outline"
        title={t('seasons.hallOfFame.openSeason')}
        onPress={() => router.push(`/seasons/${season.id}`)}
      />
    </ListCard>
  );
}
