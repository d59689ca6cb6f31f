import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Text } from '@/components';

import { CouponBadge } from '../CouponBadge';
import { HeadToHead } from '../HeadToHead';
import { formatRound } from '../labels';
import { openTie } from '../navigation';
import type { RoundView, TieView } from '../roundViews';
import { Trophy } from '../Trophy';

interface FeaturedTieProps {
  cupId: string;
  round: RoundView;
  tie: TieView;
}

/** The large card above a tab: the final, or the user's tie in the current round. */
export function FeaturedTie({ cupId, round, tie }: FeaturedTieProps): ReactElement | null {
  const { t } = useTranslation();
  if (tie.sideB === null) return null;
  const isFinal = tie.stage === 'final';
  return (
    <Card
      className="items-center gap-2"
      onPress={tie.hasVisibleColumns ? () => openTie(cupId, tie.tieNo) : undefined}
    >
      {isFinal && <Trophy size={32} />}
      <Text variant="overline" className="text-center">
        {formatRound(round)}
      </Text>
      <HeadToHead sideA={tie.sideA} sideB={tie.sideB} isFinal={isFinal} />
      <CouponBadge coupon={round.coupon} />
      {tie.tiebreak && <Badge label={t(`cups.tiebreaks.${tie.tiebreak}`)} />}
      {tie.hasVisibleColumns && (
        <Text variant="label" tone="primary">
          {t('cups.tie.compare')}
        </Text>
      )}
    </Card>
  );
}
