import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coupon } from '@/api';
import { EmptyState, Screen, ScreenHeader, ScrollBody, SkeletonList } from '@/components';
import { useCouponDashboardQuery } from '@/features/coupon-editor/queries';
import { QueryBoundary } from '@/features/shell';

import { ResultCorrection } from './ResultCorrection';
import { ResultEntry } from './ResultEntry';
import { useResultEditor } from './useResultEditor';

function CouponNotClosed({ coupon }: { coupon: Coupon }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState
        icon="hourglass-outline"
        title={t('results.notClosed.title', { matchday: coupon.matchday })}
        message={t('results.notClosed.message')}
        action={{
          label: t('results.notClosed.action'),
          onPress: () => router.replace(`/organizer/coupons/${coupon.id}`),
        }}
      />
    </ScrollBody>
  );
}

export function ResultsScreen(): ReactElement {
  const { t } = useTranslation();
  const { couponId } = useLocalSearchParams<{ couponId: string }>();
  const query = useCouponDashboardQuery(couponId);
  // Shared by both modes: if another organizer confirms first, unsaved results become corrections.
  const editor = useResultEditor(couponId);
  return (
    <Screen header={<ScreenHeader title={t('results.title')} fallbackHref="/organizer" />}>
      <QueryBoundary query={query} skeleton={<SkeletonList rowCount={10} />}>
        {({ coupon, dependentCupNames }) => {
          if (coupon.status === 'closed') return <ResultEntry coupon={coupon} editor={editor} />;
          if (coupon.status === 'scored') {
            return (
              <ResultCorrection coupon={coupon} cupNames={dependentCupNames} editor={editor} />
            );
          }
          return <CouponNotClosed coupon={coupon} />;
        }}
      </QueryBoundary>
    </Screen>
  );
}
