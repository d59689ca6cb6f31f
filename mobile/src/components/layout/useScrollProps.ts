import type { ScrollViewProps, ViewStyle } from 'react-native';

import { useBottomInset } from './useBottomInset';
import { type RefreshHandler, useRefreshControl } from './useRefreshControl';

const SCREEN_PADDING = 16;
const HEADER_GAP = 10;

interface ScrollProps extends Pick<
  ScrollViewProps,
  'refreshControl' | 'keyboardShouldPersistTaps'
> {
  contentContainerStyle: ViewStyle;
}

/** Returns the padding and pull-to-refresh props for the ScrollView or FlashList of a Screen. */
export function useScrollProps(onRefresh?: RefreshHandler): ScrollProps {
  const bottomInset = useBottomInset();
  const { refreshControl } = useRefreshControl(onRefresh);

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: SCREEN_PADDING,
      paddingTop: HEADER_GAP,
      paddingBottom: SCREEN_PADDING + bottomInset,
    },
    refreshControl,
  };
}
