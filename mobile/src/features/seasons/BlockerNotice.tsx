import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErrorCode } from '@/api';
import { Notice } from '@/components';

/** Says why the current season cannot end, and links to the screen that resolves it. */
export function BlockerNotice({ blocker }: { blocker: ErrorCode }): ReactElement {
  const { t } = useTranslation();
  const action =
    blocker === 'season_has_cup_under_way'
      ? {
          label: t('seasons.create.blocked.openCups'),
          onPress: () => router.push('/organizer/cups'),
        }
      : {
          label: t('seasons.create.blocked.openCoupons'),
          onPress: () => router.push('/organizer/coupons'),
        };
  return (
    <Notice
      tone="warning"
      title={t('seasons.create.blocked.title')}
      message={t(`errors.${blocker}`)}
      action={action}
    />
  );
}
