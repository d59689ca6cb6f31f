import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BannerCard, Logo, Text } from '@/components';
import { useCurrentLeague } from '@/features/shell';

interface ImageFrameProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The league's banner above the content of a shared image, and the app's logo under it. */
export function ImageFrame({ title, subtitle, children }: ImageFrameProps): ReactElement {
  const { t } = useTranslation();
  const league = useCurrentLeague();
  return (
    <View className="gap-2.5 p-3">
      <BannerCard>
        <Text variant="overline">{league.name}</Text>
        <Text variant="title">{title}</Text>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </BannerCard>
      {children}
      <View className="flex-row items-center gap-2 px-1">
        <Logo height={18} />
        <Text variant="navigationTitle" allowFontScaling={false}>
          {t('common.appName')}
        </Text>
        <Text variant="micro" tone="muted" className="flex-1 text-right">
          {t('common.tagline')}
        </Text>
      </View>
    </View>
  );
}
