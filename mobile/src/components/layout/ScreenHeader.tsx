import type { Href } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '@/utils/navigation';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface ScreenHeaderProps {
  title: string;
  /** Where back leads when a link opened the screen and there is no history. */
  fallbackHref?: Href;
  action?: ComponentProps<typeof IconButton>;
}

export function ScreenHeader({
  title,
  fallbackHref = '/',
  action,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-1.5">
      <IconButton
        variant="plain"
        tone="primary"
        icon="chevron-back"
        label={t('common.actions.back')}
        onPress={() => goBack(fallbackHref)}
      />
      <Text
        role="heading"
        variant="navigationTitle"
        numberOfLines={2}
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <View className="w-11">{action && <IconButton variant="plain" {...action} />}</View>
    </View>
  );
}
