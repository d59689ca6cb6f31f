import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveButton, showToast } from '@/components';

import { useWithdrawCouponMutation } from './queries';
import type { CouponDashboard } from './types';

export function WithdrawButton({ coupon, columnCount }: CouponDashboard): ReactElement {
  const { t } = useTranslation();
  const withdrawCouponMutation = useWithdrawCouponMutation();

  function withdrawCoupon(closeDialog: () => void): void {
    withdrawCouponMutation.mutate(coupon.id, {
      onSuccess: () => showToast(t('editor.published.withdrawn')),
      onSettled: closeDialog,
    });
  }

  return (
    <DestructiveButton
      icon="arrow-undo-outline"
      className="mt-auto"
      label={t('editor.published.withdraw')}
      dialog={{
        title: t('editor.published.withdrawTitle', { matchday: coupon.matchday }),
        message: t('editor.published.withdrawMessage', { count: columnCount }),
        confirmLabel: t('editor.published.withdrawConfirm'),
        loading: withdrawCouponMutation.isPending,
      }}
      onConfirm={withdrawCoupon}
    />
  );
}
