import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, Text } from '@/components';
import { formatTime } from '@/utils/dates';
import { formatPlayerName, joinLabels } from '@/utils/labels';

import { describeAction } from './describeAction';
import { EventChange } from './EventChange';
import type { AuditEvent } from './queries';

const backgroundClasses = {
  muted: 'bg-inset',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
};

const appearances: Record<
  AuditEvent['kind'],
  { icon: IconName; tone: keyof typeof backgroundClasses }
> = {
  coupon_published: { icon: 'paper-plane-outline', tone: 'muted' },
  deadline_moved: { icon: 'time-outline', tone: 'warning' },
  matches_changed: { icon: 'swap-horizontal', tone: 'warning' },
  coupon_withdrawn: { icon: 'arrow-undo-outline', tone: 'danger' },
  results_confirmed: { icon: 'checkmark', tone: 'success' },
  result_corrected: { icon: 'create-outline', tone: 'warning' },
  member_promoted: { icon: 'arrow-up', tone: 'muted' },
  member_demoted: { icon: 'arrow-down', tone: 'muted' },
  member_removed: { icon: 'person-remove-outline', tone: 'danger' },
  member_readmitted: { icon: 'person-add-outline', tone: 'muted' },
  member_left: { icon: 'exit-outline', tone: 'muted' },
  season_started: { icon: 'flag-outline', tone: 'muted' },
};

export function EventRow({ event }: { event: AuditEvent }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = appearances[event.kind];
  const { categoryName, matchday } = event.details;
  return (
    <View accessible className="flex-row gap-3 p-3">
      <View
        className={clsx(
          'h-9 w-9 items-center justify-center rounded-full',
          backgroundClasses[tone],
        )}
      >
        <Icon name={icon} size={18} tone={tone} />
      </View>
      <View className="flex-1">
        <Text>
          <Text variant="bodyStrong">{formatPlayerName(event.actor)}</Text> {describeAction(event)}
        </Text>
        <Text variant="caption" tone="muted">
          {joinLabels([
            formatTime(event.createdAt),
            categoryName,
            matchday !== null && t('common.matchday', { matchday }),
          ])}
        </Text>
        <EventChange details={event.details} />
      </View>
    </View>
  );
}
