import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coupon } from '@/api';
import { EmptyState, Screen, ScreenHeader, ScrollBody, SkeletonForm } from '@/components';
import { QueryBoundary } from '@/features/shell';

import { CouponEditor } from './CouponEditor';
import { useCouponDashboardQuery, useEditorQuery } from './queries';

function ClosedCouponState({ coupon }: { coupon: Coupon }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState
        icon="lock-closed-outline"
        title={t('editor.closed.title', { matchday: coupon.matchday })}
        message={t('editor.closed.message')}
        action={{
          label: t('editor.closed.action'),
          onPress: () => router.replace(`/organizer/results/${coupon.id}`),
        }}
      />
    </ScrollBody>
  );
}

export function EditCouponScreen(): ReactElement {
  const { t } = useTranslation();
  const { couponId } = useLocalSearchParams<{ couponId: string }>();
  const couponQuery = useCouponDashboardQuery(couponId);
  const editorQuery = useEditorQuery();
  const query = {
    data: couponQuery.data &&
      editorQuery.data && { stored: couponQuery.data, editor: editorQuery.data },
    error: couponQuery.error ?? editorQuery.error,
    dataUpdatedAt: couponQuery.dataUpdatedAt,
    refetch: () => Promise.all([couponQuery.refetch(), editorQuery.refetch()]),
  };

  return (
    <Screen header={<ScreenHeader title={t('editor.titles.edit')} fallbackHref="/organizer" />}>
      <QueryBoundary query={query} skeleton={<SkeletonForm />}>
        {({ stored, editor }) =>
          stored.coupon.status === 'draft' || stored.coupon.status === 'open' ? (
            <CouponEditor key={couponId} editor={editor} stored={stored} />
          ) : (
            <ClosedCouponState coupon={stored.coupon} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
