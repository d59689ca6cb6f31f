import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { Badge, Text } from '@/components';
import { ColumnSummary } from '@/features/archive/ColumnSummary';

interface PlayerColumnRowProps {
  column: Schemas['PlayerMatchday'];
  showCategory: boolean;
}

export function PlayerColumnRow({ column, showCategory }: PlayerColumnRowProps): ReactElement {
  const { t } = useTranslation();
  if (!column.hidden) {
    return (
      <ColumnSummary column={column} caption={showCategory ? column.categoryName : undefined} />
    );
  }
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-1.5 gap-y-2 p-3">
      <View className="max-w-full grow flex-row items-center gap-1.5">
        <Text variant="bodyStrong">{t('common.matchday', { matchday: column.matchday })}</Text>
        {showCategory && (
          <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
            {column.categoryName}
          </Text>
        )}
      </View>
      <Badge icon="lock-closed" label={t('players.columns.hidden')} />
    </View>
  );
}
