import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from 'react';
import {
  BackHandler,
  Keyboard,
  Linking,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { DOUBLE_TAP_INTERVAL_MS } from '../doubleTap';
import { useAnnouncement } from '../useAnnouncement';
import { Portal } from './OverlayHost';
import { TRANSITION_DURATION_MS } from './transition';

interface OverlayProps {
  /** Announced to screen readers when the overlay opens. */
  title: string;
  /** Called for a backdrop press, Android's back, VoiceOver's escape gesture and a deep link. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Absorbs the second tap of a double tap, which would press whatever appears under the finger. */
function DoubleTapBlocker(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isBlocking) return null;
  return (
    <View aria-hidden onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
  );
}

/** The dimmed modal layer under a sheet or a dialog. */
export function Overlay({ title, onDismiss, children }: OverlayProps): ReactElement {
  useAnnouncement(title);

  const dismissOverlay = useEffectEvent(onDismiss);

  // Android calls the newest listener first, so subscribing once gives back to the topmost overlay.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // The screen that a deep link opens would otherwise stay hidden under the overlay.
  useEffect(() => {
    const subscription = Linking.addEventListener('url', () => dismissOverlay());
    return () => subscription.remove();
  }, []);

  // A layout effect runs before the Portal's content mounts, so an autofocused field keeps its focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      {/* A flattened view receives no escape gesture. */}
      <View collapsable={false} className="flex-1" onAccessibilityEscape={onDismiss}>
        <Animated.View
          entering={FadeIn.duration(TRANSITION_DURATION_MS)}
          exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
          style={StyleSheet.absoluteFill}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onDismiss()}
            className="flex-1 bg-backdrop/60"
          />
        </Animated.View>
        {children}
        <DoubleTapBlocker />
      </View>
    </Portal>
  );
}
