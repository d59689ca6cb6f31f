import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen, type ScreenProps } from './Screen';
import type { RefreshHandler } from './useRefreshControl';
import { useScrollProps } from './useScrollProps';

interface ScrollBodyProps {
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

/** The padded, scrolling body of a Screen, with a gap between its children. */
export function ScrollBody({ onRefresh, children }: ScrollBodyProps): ReactElement {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  return (
    <ScrollView {...scrollProps} contentContainerStyle={{ ...contentContainerStyle, flexGrow: 1 }}>
      <View className="grow gap-3">{children}</View>
    </ScrollView>
  );
}

export function ScrollScreen({
  onRefresh,
  children,
  ...screenProps
}: ScreenProps & ScrollBodyProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <ScrollBody onRefresh={onRefresh}>{children}</ScrollBody>
    </Screen>
  );
}
