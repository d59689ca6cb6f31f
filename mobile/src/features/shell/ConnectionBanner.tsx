import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api';
import { OfflineBanner } from '@/components';
import { useQueuedColumnCount } from '@/store/session';
import { joinLabels } from '@/utils/labels';

import { describeDataAge } from './describeDataAge';
import { useOldestDataUpdatedAt } from './focusedData';

function OfflineStatusBanner(): ReactElement {
  const { t } = useTranslation();
  const dataUpdatedAt = useOldestDataUpdatedAt();
  const queuedCount = useQueuedColumnCount();
  const message = joinLabels([
    t('offline.banner'),
    dataUpdatedAt !== null && describeDataAge(dataUpdatedAt),
    queuedCount > 0 && t('offline.queuedColumns', { count: queuedCount }),
  ]);
  return <OfflineBanner message={message} />;
}

export function ConnectionBanner(): ReactElement | null {
  return useIsOnline() ? null : <OfflineStatusBanner />;
}
