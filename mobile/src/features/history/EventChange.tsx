import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, Text } from '@/components';
import { formatShortDateTime } from '@/utils/dates';
import { formatResult } from '@/utils/labels';

import type { AuditEvent } from './queries';

interface ValueChangeProps {
  oldValue: string;
  newValue: string;
}

function ValueChange({ oldValue, newValue }: ValueChangeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      collapsable={false}
      role="group"
      aria-label={t('history.change', { oldValue, newValue })}
      className="mt-1.5 flex-row flex-wrap items-center gap-1.5"
    >
      <Badge label={oldValue} />
      <Icon name="arrow-forward" size={14} tone="muted" />
      <Badge tone="warning" label={newValue} />
    </View>
  );
}

/** The old and new value of a corrected result or a moved deadline. Other events have none. */
export function EventChange({ details }: Pick<AuditEvent, 'details'>): ReactElement | null {
  const { t } = useTranslation();
  const { homeTeamName, awayTeamName, oldResult, newResult, oldDeadline, newDeadline } = details;
  if (homeTeamName && awayTeamName && oldResult && newResult) {
    return (
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        <Text variant="label" className="mt-1.5 shrink">
          {t('common.match', { home: homeTeamName, away: awayTeamName })}
        </Text>
        <ValueChange oldValue={formatResult(oldResult)} newValue={formatResult(newResult)} />
      </View>
    );
  }
  if (oldDeadline && newDeadline) {
    return (
      <ValueChange
        oldValue={formatShortDateTime(oldDeadline)}
        newValue={formatShortDateTime(newDeadline)}
      />
    );
  }
  return null;
}
