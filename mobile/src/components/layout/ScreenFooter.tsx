import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from './useBottomInset';

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: bottomInset }}>
      <View className="gap-2.5 px-4 py-2.5">{children}</View>
    </View>
  );
}
