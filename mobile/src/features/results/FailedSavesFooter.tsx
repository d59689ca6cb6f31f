import { onlineManager } from '@tanstack/react-query';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, ScreenFooter, Text } from '@/components';

interface FailedSavesFooterProps {
  failureCount: number;
  /** Also called when the connection returns. */
  onRetry: () => void;
}

export function FailedSavesFooter({ failureCount, onRetry }: FailedSavesFooterProps): ReactElement {
  const { t } = useTranslation();

  const handleConnectionChange = useEffectEvent((isOnline: boolean) => {
    if (isOnline) onRetry();
  });
  useEffect(() => onlineManager.subscribe((isOnline) => handleConnectionChange(isOnline)), []);

  return (
    <ScreenFooter>
      <View className="flex-row items-center gap-2">
        <Icon name="alert-circle" tone="danger" />
        <Text variant="label" tone="danger" className="flex-1">
          {t('results.failure.count', { count: failureCount })}
        </Text>
        <Button icon="refresh" label={t('common.actions.retry')} onPress={onRetry} />
      </View>
    </ScreenFooter>
  );
}
