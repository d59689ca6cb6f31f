import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from './ScreenFooter';

/** An app-wide banner, such as the offline one, that every screen draws under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export interface ScreenProps {
  header?: ReactNode;
  /** Pinned to the bottom, above the safe area. It holds the screen's main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. Its body neither scrolls nor has padding. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const banner = use(ScreenBannerContext);
  return (
    <View
      testID="screen"
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {header}
      {banner}
      <View className="flex-1">{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}
