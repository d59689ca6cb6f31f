import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BannerCard, Text, useIsNarrowScreen } from '@/components';
import { joinLabels } from '@/utils/labels';

import { CouponBadge } from '../CouponBadge';
import { formatCupOutline, formatCupStage } from '../labels';
import type { Cup } from '../types';

export function FormatBanner({ cup }: { cup: Cup }): ReactElement {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <BannerCard>
      <Text variant="overline">
        {joinLabels([t(`cups.status.${cup.status}`), cup.category.name])}
      </Text>
      <Text variant={isNarrowScreen ? 'heading' : 'title'}>{formatCupStage(cup)}</Text>
      <Text variant="caption" tone="muted">
        {formatCupOutline(cup)}
      </Text>
      {cup.currentRound && <CouponBadge coupon={cup.currentRound.coupon} className="mt-1" />}
    </BannerCard>
  );
}
