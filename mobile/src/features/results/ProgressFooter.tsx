import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button, ProgressBar, ScreenFooter, Text } from '@/components';
import { useColors } from '@/theme';

interface ProgressFooterProps {
  resultCount: number;
  matchCount: number;
  isSaving: boolean;
  isConfirming: boolean;
  onConfirm: () => void;
}

export function ProgressFooter({
  resultCount,
  matchCount,
  isSaving,
  isConfirming,
  onConfirm,
}: ProgressFooterProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ScreenFooter>
      <View className="flex-row items-center gap-4">
        <View className="flex-1 gap-1.5">
          <View className="min-h-5 flex-row items-center gap-2">
            <Text variant="caption" tone="muted" className="flex-1">
              <Text variant="label">{t('results.progress', { resultCount, matchCount })}</Text>{' '}
              {t('results.progressUnit')}
            </Text>
            {isSaving && (
              <ActivityIndicator
                aria-label={t('results.saving')}
                size="small"
                color={colors.muted}
              />
            )}
          </View>
          <ProgressBar
            segmented
            value={resultCount}
            max={matchCount}
            label={t('results.progressLabel')}
          />
        </View>
        <Button
          label={t('common.actions.confirm')}
          disabled={resultCount < matchCount}
          loading={isConfirming}
          onPress={onConfirm}
        />
      </View>
    </ScreenFooter>
  );
}
