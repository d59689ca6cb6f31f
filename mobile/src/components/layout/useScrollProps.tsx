import { useState } from 'react';
import { RefreshControl, type ScrollViewProps, type ViewStyle } from 'react-native';

import { useColors } from '@/theme';

import { useBottomInset } from './useBottomInset';

const SCREEN_PADDING = 16;
const HEADER_GAP = 10;

/** The refresh indicator stays until the returned promise settles. */
export type RefreshHandler = () => Promise<unknown>;

interface ScrollProps extends Pick<
  ScrollViewProps,
  'refreshControl' | 'keyboardShouldPersistTaps'
> {
  contentContainerStyle: ViewStyle;
}

/** Returns the padding and pull-to-refresh props for the ScrollView or FlashList of a Screen. */
export function useScrollProps(onRefresh?: RefreshHandler): ScrollProps {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: SCREEN_PADDING,
      paddingTop: HEADER_GAP,
      paddingBottom: SCREEN_PADDING + bottomInset,
    },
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
