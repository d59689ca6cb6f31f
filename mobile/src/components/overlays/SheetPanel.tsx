import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { TRANSITION_DURATION_MS } from './transition';
import { useSheetPosition } from './useSheetPosition';

const TOP_MARGIN = 8;

interface SheetPanelProps {
  title: string;
  subtitle?: string;
  fullHeight: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** The sliding panel of a BottomSheet. It stays between the status bar and the keyboard. */
export function SheetPanel({
  title,
  subtitle,
  fullHeight,
  onDismiss,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { dragHandlers, positionStyle } = useSheetPosition(onDismiss);
  const sizeStyle = { flexShrink: 1, flexGrow: fullHeight ? 1 : 0 };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + TOP_MARGIN }}
    >
      <Animated.View exiting={SlideOutDown.duration(TRANSITION_DURATION_MS)} style={sizeStyle}>
        <Animated.View style={[sizeStyle, positionStyle]}>
          <View
            role="dialog"
            aria-label={title}
            className={clsx(
              'shrink rounded-t-3xl border-x border-t border-border bg-surface',
              fullHeight && 'grow',
            )}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="px-4 pb-2 pt-2" {...dragHandlers}>
              <View className="h-1 w-9 self-center rounded-full bg-border-strong" />
              <View className="-mr-2.5 mt-1 flex-row items-center gap-2">
                <Text role="heading" variant="title" numberOfLines={2} className="flex-1">
                  {title}
                </Text>
                <IconButton
                  variant="plain"
                  tone="muted"
                  icon="close"
                  label={t('common.actions.close')}
                  onPress={onDismiss}
                />
              </View>
              {subtitle !== undefined && <Text tone="muted">{subtitle}</Text>}
            </View>
            {children}
          </View>
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
