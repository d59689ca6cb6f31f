import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useShareText } from '@/features/sharing/useShareText';
import { useCurrentLeague } from '@/features/shell';
import { i18n } from '@/i18n';
import { getServerTime } from '@/store/serverClock';
import { formatRelativeDateTime } from '@/utils/dates';
import { formatList } from '@/utils/text';

import type { CouponSummary } from '../queries';

/** Keeps the message short enough for a chat to show it without truncation. */
const MAX_NAME_COUNT = 30;

function buildReminderText(leagueName: string, coupon: CouponSummary, names: string[]): string {
  const count = names.length;
  return [
    i18n.t('organizer.missing.message.heading', { leagueName }),
    i18n.t('organizer.missing.message.deadline', {
      matchday: coupon.matchday,
      category: coupon.categoryName,
      dateTime: formatRelativeDateTime(coupon.deadline, getServerTime()),
    }),
    i18n.t('organizer.missing.names', { count, names: formatList(names, MAX_NAME_COUNT) }),
    i18n.t('organizer.missing.message.footer', { count }),
  ].join('\n');
}

interface ReminderButtonProps {
  coupon: CouponSummary;
  /** The players who have not submitted a column. */
  names: string[];
  variant: 'primary' | 'secondary';
}

export function ReminderButton({ coupon, names, variant }: ReminderButtonProps): ReactElement {
  const { t } = useTranslation();
  const shareText = useShareText();
  const leagueName = useCurrentLeague().name;
  return (
    <Button
      variant={variant}
      icon="chatbubble-outline"
      label={t('organizer.missing.remind')}
      onPress={() => shareText(buildReminderText(leagueName, coupon, names))}
    />
  );
}
