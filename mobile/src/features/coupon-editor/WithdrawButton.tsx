import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import { DestructiveButton } from '@/features/shell';

import { useWithdrawCouponMutation } from './queries';
import type { CouponDashboard } from './types';

export function WithdrawButton({ coupon, columnCount }: CouponDashboard): ReactElement {
  const { t } = useTranslation();
  const withdrawCouponMutation = useWithdrawCouponMutation();

  function withdrawCoupon(closeDialog: () => void): void {
    withdrawCouponMutation.mutate(coupon.id, {
      onSuccess: () => {
        closeDialog();
        showToast(t('editor.published.withdrawn'));
      },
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
        mutation: withdrawCouponMutation,
      }}
      onConfirm={withdrawCoupon}
    />
  );
}
