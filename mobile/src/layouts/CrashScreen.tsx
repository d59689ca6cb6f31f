import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';
import { usePreferencesStore } from '@/store/preferences';
import { ThemeProvider } from '@/theme';

/** Replaces the root layout, providers included, after an error during rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const theme = usePreferencesStore((state) => state.theme);
  return (
    <ThemeProvider preference={theme}>
      <Screen>
        <EmptyState
          icon="warning-outline"
          title={t('shell.crash.title')}
          message={t('shell.crash.message')}
          action={{ label: t('common.actions.retry'), onPress: () => void retry() }}
        />
      </Screen>
    </ThemeProvider>
  );
}
