import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match } from '@/api';
import { Text } from '@/components';
import { formatMatch, formatResult } from '@/utils/labels';

/** A match's result, in the width of a PickTile. */
export function ResultSign({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const result = match.postponed ? 'postponed' : (match.result ?? 'pending');
  const resultLabel = result === 'pending' ? t('archive.result.pending') : formatResult(result);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatMatch(match)}: ${resultLabel}`}
      className="min-h-6 items-center justify-center"
    >
      {result === 'pending' || result === 'void' || result === 'postponed' ? (
        <Text variant="micro" weight="semibold" tone="muted" dense>
          {t(`archive.result.short.${result}`)}
        </Text>
      ) : (
        <Text dense weight="bold">
          {result}
        </Text>
      )}
    </View>
  );
}
