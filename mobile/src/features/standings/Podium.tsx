import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components';
import { formatList } from '@/utils/text';

import { PodiumStep } from './PodiumStep';
import type { StandingRow } from './queries';

const MAX_TIED_NAME_COUNT = 3;

/** The first three of `rows` on steps. Further rows that share the third's rank are named below. */
export function Podium({ rows }: { rows: StandingRow[] }): ReactElement {
  const { t } = useTranslation();
  const [first, second, third, ...otherRows] = rows;
  const tiedNames = otherRows
    .filter((row) => row.rank === third?.rank)
    .map((row) => row.displayName);
  return (
    <View>
      <View className="flex-row items-end justify-center px-3 pt-3">
        {second && <PodiumStep row={second} />}
        {first && <PodiumStep row={first} />}
        {third && <PodiumStep row={third} />}
      </View>
      {third && tiedNames.length > 0 && (
        <View className="border-t border-border px-4 py-2">
          <Text variant="footnote" tone="muted" className="text-center">
            {t('standings.podium.alsoTied', {
              rank: third.rank,
              names: formatList(tiedNames, MAX_TIED_NAME_COUNT),
            })}
          </Text>
        </View>
      )}
    </View>
  );
}
