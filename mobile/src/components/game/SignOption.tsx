import { clsx } from 'clsx';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Platform, Pressable, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Text } from '../Text';

const PRESSED_SCALE = 0.9;
// Reanimated skips the spring when the system asks for reduced motion.
const SPRING_CONFIG = { duration: 180, dampingRatio: 0.55 };

interface SignOptionProps {
  text: string;
  matchLabel: string;
  selected: boolean;
  disabled: boolean;
  onSelect: () => void;
  style: ViewStyle;
}

/** On Android, `selectionAsync` runs the vibrator for 50 ms instead of the system's touch feedback. */
function playHapticTick(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : selectionAsync();
}

export function SignOption({
  text,
  matchLabel,
  selected,
  disabled,
  onSelect,
  style,
}: SignOptionProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    void playHapticTick();
    onSelect();
  }

  return (
    <Pressable
      role="radio"
      aria-label={`${matchLabel}, ${text}`}
      aria-checked={selected}
      // VoiceOver says "selezionato" for the selected trait, not for the checked state.
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      style={style}
    >
      <Animated.View style={scaleStyle}>
        <View
          className={clsx(
            'h-12 items-center justify-center rounded-xl',
            selected ? 'bg-accent' : 'bg-inset',
            disabled && 'opacity-60',
          )}
        >
          <Text
            variant={text.length === 1 ? 'heading' : 'micro'}
            weight="bold"
            tone={selected ? 'onAccent' : 'muted'}
            dense
          >
            {text}
          </Text>
        </View>
      </Animated.View>
    </Pressable>
  );
}
