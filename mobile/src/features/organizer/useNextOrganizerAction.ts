import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/components';

import { openCoupon, openNewCoupon } from './navigation';
import { useOrganizerDashboardQuery } from './queries';
import { useShareInvite } from './useShareInvite';

/** Returns an organizer's next step while no coupon is open, or undefined until it is known. */
export function useNextOrganizerAction(): ButtonAction | undefined {
  const { t } = useTranslation();
  const dashboard = useOrganizerDashboardQuery().data;
  const shareInvite = useShareInvite(dashboard?.inviteCode ?? '');
  if (!dashboard) return undefined;

  if (dashboard.memberCount === 1) {
    return { label: t('coupons.noneOpen.invite'), icon: 'share-outline', onPress: shareInvite };
  }
  const [draft] = dashboard.drafts;
  if (draft) {
    return {
      label: t('organizer.onboarding.resumeDraft'),
      icon: 'create-outline',
      onPress: () => openCoupon(draft),
    };
  }
  return { label: t('coupons.noneOpen.prepare'), icon: 'add', onPress: openNewCoupon };
}
