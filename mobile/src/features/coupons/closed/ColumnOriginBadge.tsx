import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Column } from '@/api';
import { Badge } from '@/components';
import { formatShortDateTime } from '@/utils/dates';

export function ColumnOriginBadge({ column }: { column: Column | null }): ReactElement {
  const { t } = useTranslation();
  if (column === null) return <Badge label={t('coupons.closed.noColumn')} />;
  if (column.submittedAt === null)
    return <Badge tone="warning" icon="repeat" label={t('common.carriedOver')} />;
  return (
    <Badge
      label={t('coupons.closed.received', { dateTime: formatShortDateTime(column.submittedAt) })}
    />
  );
}
