import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, MatchTeams, Text, useIsNarrowScreen } from '@/components';

import { listNewTeamNames } from './matches';
import type { Fixture } from './types';

const MAX_NAME_LENGTH_BESIDE_BADGE = 20;

interface MatchRowProps {
  match: Fixture;
  order: number;
  /** Replaces the badge that marks new teams. */
  warning?: string;
  trailing?: ReactNode;
}

export function MatchRow({ match, order, warning, trailing }: MatchRowProps): ReactElement {
  const { t } = useTranslation();
  const nameLength = Math.max(match.home.name.length, match.away.name.length);
  const isBadgeBelow = useIsNarrowScreen() || nameLength > MAX_NAME_LENGTH_BESIDE_BADGE;
  const newTeamCount = listNewTeamNames([match]).length;

  return (
    <View className="flex-row items-center gap-2 py-2 pl-2">
      <Text variant="label" tone="muted" tabular className="min-w-7 text-center">
        {order}
      </Text>
      <View className={isBadgeBelow ? 'flex-1 gap-1.5' : 'flex-1 flex-row items-center gap-2'}>
        <View className={isBadgeBelow ? 'flex-row' : 'flex-1 flex-row'}>
          <MatchTeams home={match.home} away={match.away} />
        </View>
        {warning !== undefined && <Badge tone="warning" label={warning} />}
        {warning === undefined && newTeamCount > 0 && (
          <Badge tone="accent" label={t('editor.matches.newTeams', { count: newTeamCount })} />
        )}
      </View>
      <View className="-ml-2">{trailing}</View>
    </View>
  );
}
