import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Coupon } from '@/api';
import { Icon, Text } from '@/components';
import { countResults } from '@/utils/coupons';

/** Marks the table of the day as provisional while results come in. */
export function ProgressBanner({ coupon }: { coupon: Coupon }): ReactElement | null {
  const { t } = useTranslation();
  const resultCount = countResults(coupon);
  if (coupon.status === 'scored' || resultCount === 0) return null;
  return (
    <View className="flex-row items-center gap-2 bg-warning-tint px-4 py-1.5">
      <Icon name="radio-outline" size={14} tone="warning" />
      <Text variant="footnote" weight="semibold" tone="warning" className="flex-1">
        {t('archive.summary.provisional', {
          count: resultCount,
          matchCount: coupon.matches.length,
        })}
      </Text>
    </View>
  );
}
