import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Numeral, Text } from '@/components';
import { formatRelativeDateTime, getCountdownParts } from '@/utils/dates';

import { useServerClock } from '../useServerClock';

type CountdownParts = ReturnType<typeof getCountdownParts>;

function selectUnits({ days, hours }: CountdownParts): (keyof CountdownParts)[] {
  if (days > 0) return ['days', 'hours'];
  return hours > 0 ? ['hours', 'minutes'] : ['minutes', 'seconds'];
}

export function Countdown({ deadline }: { deadline: string }): ReactElement {
  const { t } = useTranslation();
  const now = useServerClock((serverTime) => Math.floor(serverTime / 1000) * 1000);
  const parts = getCountdownParts(deadline, now);
  const amounts = selectUnits(parts).map((unit) => ({
    unit,
    count: parts[unit],
    unitLabel: t(`coupons.countdown.${unit}`, { count: parts[unit] }),
  }));
  const duration = amounts.map(({ count, unitLabel }) => `${count} ${unitLabel}`).join(' ');

  return (
    <View>
      <View
        accessible
        role="timer"
        aria-label={t('coupons.countdown.label', { duration })}
        className="flex-row flex-wrap items-baseline gap-x-1"
      >
        {amounts.map(({ unit, count, unitLabel }) => (
          <Fragment key={unit}>
            <Numeral value={count} />
            <Text variant="caption" tone="muted" className="mr-1.5">
              {unitLabel}
            </Text>
          </Fragment>
        ))}
      </View>
      <Text variant="caption" tone="muted">
        {t('coupons.closesAt', { dateTime: formatRelativeDateTime(deadline, now) })}
      </Text>
    </View>
  );
}
