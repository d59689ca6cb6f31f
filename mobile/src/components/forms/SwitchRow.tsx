import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { IconName } from '../Icon';
import { ListRow } from '../lists/ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A ListCard row that toggles a setting. The whole row is the touch target. */
export function SwitchRow({
  label,
  hint,
  icon,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="active:opacity-70"
    >
      <ListRow
        title={label}
        subtitle={hint}
        icon={icon}
        disabled={disabled}
        trailing={
          <View
            className={clsx(
              'w-12 items-start rounded-full p-[3px]',
              value ? 'bg-accent' : 'bg-border-strong',
            )}
          >
            <Animated.View style={thumbStyle}>
              <View
                className={clsx(
                  'h-[22px] w-[22px] rounded-full',
                  value ? 'bg-accent-foreground' : 'bg-switch-thumb',
                )}
              />
            </Animated.View>
          </View>
        }
      />
    </Pressable>
  );
}
