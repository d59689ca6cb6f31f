import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components';

/** The line under the last row of a table that qualifies. */
export function CutLine({ label }: { label: string }): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-1 border-t border-success bg-success-tint py-0.5">
      <Icon name="caret-up" size={11} tone="success" />
      <Text variant="micro" weight="semibold" tone="success">
        {label}
      </Text>
    </View>
  );
}
