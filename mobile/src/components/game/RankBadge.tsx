import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useColors } from '@/theme';

import { Text } from '../Text';
import { getMedal } from './medals';

/** A rank as a number, on a gold, silver or bronze disc from 1 to 3. A null rank is a dash. */
export function RankBadge({ rank }: { rank: number | null }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const medal = getMedal(rank);
  return (
    <View
      // On Android, a flattened view that later gets a background loses its border radius.
      collapsable={false}
      className="min-h-6 min-w-6 items-center justify-center rounded-full"
      style={medal && { backgroundColor: colors[medal] }}
    >
      <Text
        tabular
        aria-label={rank === null ? undefined : t('common.rank', { rank })}
        variant="label"
        weight={medal ? 'bold' : 'semibold'}
        tone={medal ? 'onMedal' : 'muted'}
        dense
      >
        {rank ?? '–'}
      </Text>
    </View>
  );
}
