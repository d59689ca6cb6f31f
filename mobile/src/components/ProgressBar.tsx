import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  value: number;
  max: number;
  /** Read by screen readers. */
  label: string;
  /** Draws one segment for each unit of `max`. */
  segmented?: boolean;
}

export function ProgressBar({
  value,
  max,
  label,
  segmented = false,
}: ProgressBarProps): ReactElement {
  const percentage = max === 0 ? 0 : Math.min(100, (value / max) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className={clsx('h-1.5 flex-row rounded-full', segmented ? 'gap-[3px]' : 'bg-inset')}
    >
      {segmented ? (
        Array.from({ length: max }, (_, index) => (
          <View
            key={index}
            className={clsx('flex-1 rounded-full', index < value ? 'bg-accent' : 'bg-border')}
          />
        ))
      ) : (
        <View className="rounded-full bg-accent" style={{ width: `${percentage}%` }} />
      )}
    </View>
  );
}
