import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { League } from '@/api';
import { Avatar, Badge, Card, Text } from '@/components';
import { openLeague } from '@/features/shell';
import { formatOrdinal } from '@/utils/text';

import { LeagueStatusBadge } from './LeagueStatusBadge';

export function LeagueCard({ league }: { league: League }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={() => openLeague(league.id)} className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={league.name} size={46} />
        <View className="flex-1 gap-1">
          <Text variant="heading" numberOfLines={2}>
            {league.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Badge
              tone={league.role === 'organizer' ? 'primary' : 'muted'}
              label={t(`common.roles.${league.role}`)}
            />
            <Text variant="caption" tone="muted">
              {t('common.players', { count: league.memberCount })}
            </Text>
          </View>
        </View>
        {league.rank !== null && (
          <Text variant="numeral" aria-label={t('common.rank', { rank: league.rank })} dense>
            {formatOrdinal(league.rank)}
          </Text>
        )}
      </View>
      <LeagueStatusBadge league={league} />
    </Card>
  );
}
