import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { useColors } from '@/theme';

/** The refresh indicator stays until the returned promise settles. */
export type RefreshHandler = () => Promise<unknown>;

interface PullToRefresh extends Pick<ScrollViewProps, 'refreshControl'> {
  isRefreshing: boolean;
}

export function useRefreshControl(onRefresh?: RefreshHandler): PullToRefresh {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    isRefreshing,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.muted}
        colors={[colors.primary]}
        progressBackgroundColor={colors.inset}
      />
    ),
  };
}
