import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  type ButtonAction,
  EmptyState,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScrollBody,
  VirtualizedListCard,
} from '@/components';
import { QueryBoundary } from '@/features/shell';

import { openNewCoupon } from '../navigation';
import { useCouponsQuery } from '../queries';
import { CouponRow } from './CouponRow';

export function CouponListScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCouponsQuery();
  const createAction: ButtonAction = {
    icon: 'add',
    label: t('organizer.couponList.create'),
    onPress: openNewCoupon,
  };
  return (
    <Screen
      header={<ScreenHeader title={t('organizer.couponList.title')} fallbackHref="/organizer" />}
    >
      <QueryBoundary query={query}>
        {(coupons) =>
          coupons.length === 0 ? (
            <ScrollBody onRefresh={query.refetch}>
              <EmptyState
                icon="receipt-outline"
                title={t('organizer.couponList.emptyTitle')}
                message={t('organizer.couponList.emptyMessage')}
                action={createAction}
              />
            </ScrollBody>
          ) : (
            <>
              <VirtualizedListCard
                data={coupons}
                keyExtractor={({ id }) => id}
                renderRow={(coupon) => <CouponRow coupon={coupon} />}
                onRefresh={query.refetch}
              />
              <ScreenFooter>
                <Button {...createAction} />
              </ScreenFooter>
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
