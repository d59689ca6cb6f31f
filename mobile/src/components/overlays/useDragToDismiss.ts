import { useRef } from 'react';
import type { GestureResponderHandlers, ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DISMISS_DISTANCE = 80;

interface DragToDismiss {
  dragHandlers: GestureResponderHandlers;
  dragStyle: AnimatedStyle<ViewStyle>;
}

/** Moves a view down with the finger, and calls `onDismiss` when it is released far enough. */
export function useDragToDismiss(onDismiss: () => void): DragToDismiss {
  const startY = useRef(0);
  const distance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: distance.get() }] }));

  function resetPosition(): void {
    distance.set(withTiming(0));
  }

  return {
    dragStyle,
    dragHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: ({ nativeEvent }) => {
        startY.current = nativeEvent.pageY;
      },
      onResponderMove: ({ nativeEvent }) =>
        distance.set(Math.max(0, nativeEvent.pageY - startY.current)),
      onResponderRelease: ({ nativeEvent }) => {
        // The view stays when `onDismiss` only asks about unsaved changes.
        resetPosition();
        if (nativeEvent.pageY - startY.current > DISMISS_DISTANCE) onDismiss();
      },
      onResponderTerminate: resetPosition,
    },
  };
}
