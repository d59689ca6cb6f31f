import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';

import { MissingMembersNotice } from '../MissingMembersNotice';
import type { Cup } from '../types';

/** Says what prevents `cup` from advancing, if anything does. */
export function CupNotice({ cup }: { cup: Cup }): ReactElement | null {
  const { t } = useTranslation();
  if (cup.setupReason === 'too_few_members') {
    return (
      <MissingMembersNotice missingMemberCount={cup.missingMemberCount} admitTopN={cup.admitTopN} />
    );
  }
  if (cup.setupReason === 'awaiting_confirmation') {
    return <Notice message={t('cups.notices.awaitingConfirmation')} />;
  }
  if (cup.awaitedCoupon?.status !== 'closed') return null;
  // The current round's badge already says that its own coupon awaits results.
  if (cup.awaitedCoupon.id === cup.currentRound?.coupon?.id) return null;
  const { matchday, categoryName } = cup.awaitedCoupon;
  return (
    <Notice
      tone="warning"
      icon="hourglass-outline"
      message={t('cups.notices.awaitingResults', { matchday, categoryName })}
    />
  );
}
