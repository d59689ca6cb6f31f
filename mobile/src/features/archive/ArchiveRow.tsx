import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/components';
import { useColors } from '@/theme';
import { formatShortDate } from '@/utils/dates';
import { formatPlayerNames, joinLabels } from '@/utils/labels';

import { ColumnSummary } from './ColumnSummary';
import { getBestOfDayTitle } from './labels';
import type { ArchiveEntry } from './queries';

function BestOfDay({ entry }: { entry: ArchiveEntry }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const title = getBestOfDayTitle(entry.status, entry.bestPlayers.length);
  const names = formatPlayerNames(entry.bestPlayers);
  const points = t('common.points', { count: entry.bestPoints });
  return (
    <View
      collapsable={false}
      aria-label={`${title}: ${names}, ${points}`}
      className="flex-1 flex-row items-center gap-1.5"
    >
      <Icon name="star" size={13} color={colors.gold} />
      <Text variant="caption" tone="muted" numberOfLines={2} className="shrink">
        {joinLabels([points, names])}
      </Text>
    </View>
  );
}

export function ArchiveRow({ entry }: { entry: ArchiveEntry }): ReactElement {
  const { t } = useTranslation();
  return (
    <ColumnSummary
      column={entry}
      caption={joinLabels([formatShortDate(entry.deadline), entry.categoryName])}
    >
      {entry.bestPlayers.length > 0 && (
        <View className="flex-row items-center gap-2">
          <BestOfDay entry={entry} />
          {entry.rank !== null && (
            <Text variant="label" tone="accent">
              {t('archive.rankOfDay', { rank: entry.rank })}
            </Text>
          )}
        </View>
      )}
    </ColumnSummary>
  );
}
