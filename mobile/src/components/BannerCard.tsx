import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Polygon, Svg } from 'react-native-svg';

import { useColors } from '@/theme';

import { Card } from './Card';

/** The card that leads a screen, with the brand's slanted stripes on its right edge. */
export function BannerCard({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <Card padded={false}>
      <View aria-hidden className="absolute bottom-0 right-0 top-0 w-[82px]">
        <Svg width="100%" height="100%" viewBox="0 0 82 128" preserveAspectRatio="none">
          <Polygon points="41,0 49,0 8,128 0,128" fill={colors.accent} />
          <Polygon points="57,0 82,0 82,128 16,128" fill={colors.primary} />
        </Svg>
      </View>
      <View className="gap-1 py-4 pl-4 pr-[84px]">{children}</View>
    </Card>
  );
}
