import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BannerCard,
  Icon,
  ListCard,
  ScreenHeader,
  ScrollScreen,
  SIGN_OPTIONS,
  Text,
} from '@/components';

const topics = [
  { key: 'points', icon: 'checkmark-circle-outline' },
  { key: 'deadline', icon: 'time-outline' },
  { key: 'carryOver', icon: 'repeat' },
  { key: 'ties', icon: 'podium-outline' },
  { key: 'cups', icon: 'trophy-outline' },
] as const;

export function RulesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader title={t('rules.title')} />}>
      <BannerCard>
        <Text role="heading" variant="title">
          {t('rules.signs.title')}
        </Text>
        {SIGN_OPTIONS.map((sign) => (
          <View key={sign} accessible className="mt-1 flex-row items-center gap-3">
            <View className="h-8 w-8 items-center justify-center rounded-lg bg-accent">
              <Text weight="bold" tone="onAccent">
                {sign}
              </Text>
            </View>
            <Text className="flex-1">{t(`rules.signs.${sign}`)}</Text>
          </View>
        ))}
      </BannerCard>
      <ListCard>
        {topics.map(({ key, icon }) => (
          <View key={key} className="gap-1.5 p-4">
            <View className="flex-row items-center gap-2">
              <Icon name={icon} tone="accent" />
              <Text role="heading" variant="heading" className="flex-1">
                {t(`rules.${key}.title`)}
              </Text>
            </View>
            <Text tone="muted">{t(`rules.${key}.text`)}</Text>
          </View>
        ))}
      </ListCard>
    </ScrollScreen>
  );
}
