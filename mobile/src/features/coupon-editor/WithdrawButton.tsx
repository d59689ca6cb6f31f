import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, showToast } from '@/components';

import { useWithdrawCouponMutation } from './queries';
import type { CouponDashboard } from './types';

export function WithdrawButton({ coupon, columnCount }: CouponDashboard): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useWithdrawCouponMutation();

  function withdrawCoupon(): void {
    withdrawal.mutate(coupon.id, {
      onSuccess: () => showToast(t('editor.published.withdrawn')),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <Button
        variant="danger"
        icon="arrow-undo-outline"
        className="mt-auto"
        label={t('editor.published.withdraw')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('editor.published.withdrawTitle', { matchday: coupon.matchday })}
        message={t('editor.published.withdrawMessage', { count: columnCount })}
        confirmLabel={t('editor.published.withdrawConfirm')}
        loading={withdrawal.isPending}
        onConfirm={withdrawCoupon}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
