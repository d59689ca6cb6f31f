import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type Tone, useToneColor } from './tones';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers in place of the icon. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  tone?: Tone;
  loading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  tone = 'default',
  loading = false,
  disabled = false,
}: IconButtonProps): ReactElement {
  const spinnerColor = useToneColor(tone);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        variant === 'filled' && 'bg-inset',
        disabled && 'opacity-40',
      )}
    >
      {loading ? (
        <ActivityIndicator aria-hidden size="small" color={spinnerColor} />
      ) : (
        <Icon name={icon} size={variant === 'filled' ? 20 : 22} tone={tone} />
      )}
    </Pressable>
  );
}
