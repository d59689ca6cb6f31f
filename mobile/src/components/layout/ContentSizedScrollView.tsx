import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/**
 * A ScrollView that is only as tall as its content. With the default `flexGrow: 1`, Yoga would
 * stretch a parent that has no height of its own over all the available space.
 */
export function ContentSizedScrollView(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0 }}
      {...props}
    />
  );
}
