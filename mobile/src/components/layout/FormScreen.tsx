import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { Screen, type ScreenProps } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { useBottomInset } from './useBottomInset';
import { useScrollProps } from './useScrollProps';

/** The space kept under the caret, enough for the rest of the field and its error. */
const CARET_CLEARANCE = 64;

/** A Screen body that scrolls the focused field into view and keeps the footer above the keyboard. */
export function FormBody({ footer, children }: Omit<ScreenProps, 'header'>): ReactElement {
  const { contentContainerStyle, ...scrollProps } = useScrollProps();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        {...scrollProps}
        bottomOffset={footerHeight + CARET_CLEARANCE}
        contentContainerStyle={{ ...contentContainerStyle, flexGrow: 1 }}
      >
        <View className="grow gap-4">{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

export function FormScreen({ header, ...bodyProps }: ScreenProps): ReactElement {
  return (
    <Screen header={header}>
      <FormBody {...bodyProps} />
    </Screen>
  );
}
