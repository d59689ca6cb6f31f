import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';
import { i18n } from '@/i18n';

import type { EditedMatch, ResultValue } from './edits';

function formatResultValue({ result, postponed }: ResultValue): string {
  if (result !== 'void') return result ?? '';
  return i18n.t(postponed ? 'common.postponed' : 'results.voidReason.cancelled');
}

function VoidReasonBadge({ value }: { value: ResultValue }): ReactElement | null {
  if (value.result !== 'void') return null;
  return (
    <Badge
      tone={value.postponed ? 'warning' : 'muted'}
      icon={value.postponed ? 'calendar-outline' : 'remove-circle-outline'}
      label={formatResultValue(value)}
    />
  );
}

export function EntryBadge({ editedMatch }: { editedMatch: EditedMatch }): ReactElement {
  const { t } = useTranslation();
  if (!editedMatch.hasFailed) return <VoidReasonBadge value={editedMatch.value} />;
  return <Badge tone="danger" icon="alert-circle-outline" label={t('results.failure.badge')} />;
}

export function CorrectionBadge({ editedMatch }: { editedMatch: EditedMatch }): ReactElement {
  const { t } = useTranslation();
  const { match, value, isChanged } = editedMatch;
  if (!isChanged) return <VoidReasonBadge value={value} />;
  return (
    <Badge
      tone="warning"
      icon="swap-horizontal"
      label={t('results.correction.change', {
        oldResult: formatResultValue(match),
        newResult: formatResultValue(value),
      })}
    />
  );
}
