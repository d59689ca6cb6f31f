import { useEffect, useRef } from 'react';
import { type GestureResponderHandlers, useWindowDimensions, type ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DISMISS_DISTANCE = 80;
const SLIDE_CONFIG = { duration: 320, easing: Easing.out(Easing.exp) };

interface SheetPosition {
  dragHandlers: GestureResponderHandlers;
  positionStyle: AnimatedStyle<ViewStyle>;
}

/**
 * Slides a sheet in, moves it with the finger, and calls `onDismiss` after a long enough drag.
 * It animates a transform, because an autofocused field's keyboard changes the layout meanwhile.
 */
export function useSheetPosition(onDismiss: () => void): SheetPosition {
  const startY = useRef(0);
  const offset = useSharedValue(useWindowDimensions().height);
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_CONFIG));
  }, [offset]);

  function resetPosition(): void {
    offset.set(withTiming(0, SLIDE_CONFIG));
  }

  return {
    positionStyle,
    dragHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: ({ nativeEvent }) => {
        startY.current = nativeEvent.pageY;
      },
      onResponderMove: ({ nativeEvent }) =>
        offset.set(Math.max(0, nativeEvent.pageY - startY.current)),
      onResponderRelease: ({ nativeEvent }) => {
        // The view stays when `onDismiss` only asks about unsaved changes.
        resetPosition();
        if (nativeEvent.pageY - startY.current > DISMISS_DISTANCE) onDismiss();
      },
      onResponderTerminate: resetPosition,
    },
  };
}
