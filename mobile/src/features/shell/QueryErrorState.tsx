import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionError, getErrorMessage, hasErrorStatus } from '@/api';
import { EmptyState } from '@/components';
import { goBack } from '@/utils/navigation';

interface QueryErrorStateProps {
  error: Error;
  onRetry: () => void;
}

export function QueryErrorState({ error, onRetry }: QueryErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  const retryAction = { label: t('common.actions.retry'), onPress: onRetry };
  const backAction = { label: t('shell.goBack'), onPress: () => goBack('/') };

  if (error instanceof ConnectionError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('offline.noData.title')}
        message={t('offline.noData.message')}
        action={retryAction}
      />
    );
  }
  if (hasErrorStatus(error, 403)) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t('shell.noAccess')}
        message={message}
        action={backAction}
      />
    );
  }
  if (hasErrorStatus(error, 404)) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('shell.notFound')}
        message={message}
        action={backAction}
      />
    );
  }
  return (
    <EmptyState
      icon="warning-outline"
      title={t('shell.loadFailed')}
      message={message}
      action={retryAction}
    />
  );
}
