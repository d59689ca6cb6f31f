import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { League } from '@/api';
import { Badge } from '@/components';
import { useQueuedColumns } from '@/store/columnQueue';
import { getServerTime } from '@/store/serverClock';
import { useUserId } from '@/store/session';
import { formatRelativeDateTime } from '@/utils/dates';

/** Says whether the league is waiting for a column from the user. */
export function LeagueStatusBadge({ league }: { league: League }): ReactElement {
  const { t } = useTranslation();
  const queuedColumns = useQueuedColumns(useUserId());
  const now = getServerTime();
  // A cached list can hold coupons that have closed since.
  const openCoupons = league.openCoupons.filter(({ deadline }) => Date.parse(deadline) > now);
  const dueCoupon = openCoupons.find(({ submitted }) => !submitted);

  if (openCoupons.length === 0) return <Badge label={t('leagues.status.noOpenCoupon')} />;
  if (!dueCoupon) {
    return (
      <Badge
        tone="success"
        icon="checkmark"
        label={t('leagues.status.submitted', { count: openCoupons.length })}
      />
    );
  }
  if (queuedColumns.some(({ couponId }) => couponId === dueCoupon.id)) {
    return <Badge tone="warning" icon="cloud-upload-outline" label={t('leagues.status.queued')} />;
  }
  const deadline = formatRelativeDateTime(dueCoupon.deadline, now);
  return (
    <Badge tone="warning" icon="time-outline" label={t('leagues.status.toPlay', { deadline })} />
  );
}
