import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListCard, Notice, SIGN_OPTIONS, Text, useIsSelectorStacked } from '@/components';
import { useCurrentLeague } from '@/features/shell';

import { CouponBanner } from '../CouponBanner';
import { CupTieList } from '../CupTieList';
import { type ColumnProps, useLocalColumn } from '../localColumn';
import { ClosedMatchRow } from './ClosedMatchRow';
import { ProvisionalScore } from './ProvisionalScore';

/** Shows the column that the server holds, which is the one that counts. */
export function ClosedCoupon({ playerCoupon, columnKey }: ColumnProps): ReactElement {
  const { t } = useTranslation();
  const { coupon, column, splits, cupTies } = playerCoupon;
  const { isQueued, hasUnsentChanges } = useLocalColumn({ playerCoupon, columnKey });
  const isOrganizer = useCurrentLeague().role === 'organizer';
  const isStacked = useIsSelectorStacked(coupon.matches, SIGN_OPTIONS.length);
  const hasEveryResult = coupon.matches.every(({ result }) => result !== null);
  return (
    <>
      <CouponBanner coupon={coupon}>
        <ProvisionalScore playerCoupon={playerCoupon} />
      </CouponBanner>
      {isOrganizer && coupon.status === 'closed' && (
        <Button
          icon="create-outline"
          label={t(
            hasEveryResult ? 'organizer.tasks.confirmResults' : 'organizer.tasks.enterResults',
          )}
          onPress={() => router.push(`/organizer/results/${coupon.id}`)}
        />
      )}
      {isQueued && (
        <Notice
          tone="warning"
          icon="time-outline"
          title={t('coupons.status.queued')}
          message={t('coupons.closed.stillQueued')}
        />
      )}
      {hasUnsentChanges && <Notice tone="warning" message={t('coupons.closed.unsentPicks')} />}
      {splits.length > 0 && (
        <View className="-my-3 flex-row items-center gap-3">
          <Text variant="caption" tone="muted" className="flex-1 py-2">
            {t('coupons.closed.splitLegend')}
          </Text>
          <Button
            variant="link"
            label={t('coupons.closed.allColumns')}
            onPress={() => router.push(`/matchdays/${coupon.id}`)}
          />
        </View>
      )}
      <ListCard>
        {coupon.matches.map((match) => (
          <ClosedMatchRow
            key={match.id}
            match={match}
            isStacked={isStacked}
            pick={column?.picks.find(({ matchId }) => matchId === match.id)}
            split={splits.find(({ matchId }) => matchId === match.id)}
          />
        ))}
      </ListCard>
      <CupTieList cupTies={cupTies} />
    </>
  );
}
