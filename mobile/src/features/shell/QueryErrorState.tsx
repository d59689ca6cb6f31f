import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionError, getErrorMessage, hasErrorStatus } from '@/api';
import { EmptyState } from '@/components';
import { goBack } from '@/utils/navigation';

const appearances = {
  offline: { icon: 'cloud-offline-outline', titleKey: 'offline.noData.title', canRetry: true },
  forbidden: { icon: 'lock-closed-outline', titleKey: 'shell.noAccess', canRetry: false },
  notFound: { icon: 'search-outline', titleKey: 'shell.notFound', canRetry: false },
  failed: { icon: 'warning-outline', titleKey: 'shell.loadFailed', canRetry: true },
} as const;

interface QueryErrorStateProps {
  error: Error;
  onRetry: () => void;
}

function classifyError(error: Error): keyof typeof appearances {
  if (hasErrorStatus(error, 403)) return 'forbidden';
  if (hasErrorStatus(error, 404)) return 'notFound';
  return error instanceof ConnectionError ? 'offline' : 'failed';
}

export function QueryErrorState({ error, onRetry }: QueryErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const kind = classifyError(error);
  const { icon, titleKey, canRetry } = appearances[kind];
  return (
    <EmptyState
      icon={icon}
      title={t(titleKey)}
      message={kind === 'offline' ? t('offline.noData.message') : getErrorMessage(error)}
      action={
        canRetry
          ? { label: t('common.actions.retry'), onPress: onRetry }
          : { label: t('shell.goBack'), onPress: () => goBack('/') }
      }
    />
  );
}
