import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMedal, Text } from '@/components';
import { formatPlayerNames } from '@/utils/labels';

import { PodiumStep } from './PodiumStep';
import type { StandingRow } from './queries';

export const PODIUM_STEP_COUNT = 3;

/** The first three of `rows` on steps. Further rows that tie for a medal are named below. */
export function Podium({ rows }: { rows: StandingRow[] }): ReactElement {
  const { t } = useTranslation();
  const [first, second, third] = rows;
  const tiedRows = rows.slice(PODIUM_STEP_COUNT).filter((row) => getMedal(row.rank));
  return (
    <View>
      <View className="flex-row items-end justify-center px-2.5 pt-3">
        {second && <PodiumStep row={second} />}
        {first && <PodiumStep row={first} />}
        {third && <PodiumStep row={third} />}
      </View>
      {third && tiedRows.length > 0 && (
        <View className="border-t border-border px-4 py-2">
          <Text variant="footnote" tone="muted" className="text-center">
            {t('standings.podium.alsoTied', {
              rank: third.rank,
              names: formatPlayerNames(tiedRows),
            })}
          </Text>
        </View>
      )}
    </View>
  );
}
