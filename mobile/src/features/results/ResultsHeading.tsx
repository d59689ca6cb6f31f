import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Coupon } from '@/api';
import { Badge, Text } from '@/components';

export function ResultsHeading({ coupon }: { coupon: Coupon }): ReactElement {
  const { t } = useTranslation();
  const isScored = coupon.status === 'scored';
  return (
    <View className="gap-0.5">
      <Text variant="overline">{coupon.category.name}</Text>
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        <Text role="heading" variant="title">
          {t('common.matchday', { matchday: coupon.matchday })}
        </Text>
        {isScored && <Badge icon="checkmark" label={t('organizer.status.scored')} />}
      </View>
      <Text variant="caption" tone="muted">
        {t(isScored ? 'results.correction.hint' : 'results.hint')}
      </Text>
    </View>
  );
}
