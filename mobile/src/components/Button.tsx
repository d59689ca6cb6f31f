import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, useToneColor } from './tones';

const variants = {
  primary: { background: 'bg-primary', tone: 'onPrimary' },
  secondary: { background: 'bg-inset', tone: 'default' },
  danger: { background: 'bg-danger-tint', tone: 'danger' },
  link: { background: 'bg-transparent', tone: 'primary' },
} satisfies Record<string, { background: string; tone: Tone }>;

/** What a component needs to draw a button on its caller's behalf. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof variants;
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button and is shown under it. */
  disabledReason?: string;
  /** Layout classes, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  loading = false,
  disabled = false,
  disabledReason,
  className,
}: ButtonProps): ReactElement {
  const isLink = variant === 'link';
  const isUnavailable = disabled || disabledReason !== undefined;
  const tone = isUnavailable ? 'muted' : variants[variant].tone;
  const spinnerColor = useToneColor(tone);
  return (
    <View className={clsx('gap-2', className)}>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={loading}
        accessibilityHint={disabledReason}
        disabled={isUnavailable || loading}
        onPress={() => onPress()}
        className={clsx(
          'flex-row items-center justify-center rounded-xl active:opacity-70',
          isLink ? 'min-h-11 min-w-11 gap-1.5' : 'min-h-12 gap-2 px-4 py-2',
          isUnavailable && !isLink ? 'bg-inset' : variants[variant].background,
        )}
      >
        {loading && <ActivityIndicator aria-hidden size="small" color={spinnerColor} />}
        {!loading && icon && <Icon name={icon} size={18} tone={tone} />}
        <Text weight={isLink ? 'semibold' : 'bold'} tone={tone} className="shrink text-center">
          {label}
        </Text>
      </Pressable>
      {disabledReason !== undefined && (
        <Text variant="caption" tone="muted" className="text-center">
          {disabledReason}
        </Text>
      )}
    </View>
  );
}
