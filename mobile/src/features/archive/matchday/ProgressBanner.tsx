import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Coupon } from '@/api';
import { Icon, Text } from '@/components';

import { describeProgress } from './progress';

/** Marks the table of the day as provisional while results come in. */
export function ProgressBanner({ coupon }: { coupon: Coupon }): ReactElement | null {
  const progress = describeProgress(coupon);
  if (progress === undefined) return null;
  return (
    <View className="flex-row items-center gap-2 bg-warning-tint px-4 py-1.5">
      <Icon name="radio-outline" size={14} tone="warning" />
      <Text variant="footnote" weight="semibold" tone="warning" className="flex-1">
        {progress}
      </Text>
    </View>
  );
}
