import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonList } from '@/components';

export function EditorSkeleton(): ReactElement {
  return (
    <View className="gap-9 pt-6">
      <View className="flex-row gap-2">
        <Skeleton className="h-12 w-[30%]" />
        <Skeleton className="h-12 flex-1" />
      </View>
      <Skeleton className="h-12" />
      <SkeletonList rowCount={4} />
    </View>
  );
}
