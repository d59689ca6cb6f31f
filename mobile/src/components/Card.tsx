import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  /** False for content that reaches the card's edges. */
  padded?: boolean;
  onPress?: () => void;
}

export function Card({ padded = true, onPress, className, ...viewProps }: CardProps): ReactElement {
  const classes = clsx(
    'overflow-hidden rounded-2xl border border-border bg-surface',
    padded && 'p-4',
    className,
  );
  if (!onPress) return <View className={classes} {...viewProps} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(classes, 'active:opacity-70')}
      {...viewProps}
    />
  );
}
