import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas, Sign } from '@/api';
import { Icon, SIGN_OPTIONS, Text, type Tone, useOptionWidth } from '@/components';
import { i18n } from '@/i18n';
import { useColors } from '@/theme';

const appearances = {
  correct: { classes: 'border-solid border-success bg-success-tint', tone: 'success' },
  wrong: { classes: 'border-solid border-danger bg-danger-tint', tone: 'danger' },
  pending: { classes: 'border-solid border-muted bg-inset', tone: 'default' },
  void: { classes: 'border-solid border-border-strong bg-inset', tone: 'muted' },
  missedResult: { classes: 'border-dashed border-muted bg-transparent', tone: 'default' },
  unpicked: { classes: 'border-solid border-transparent bg-transparent', tone: 'muted' },
} satisfies Record<string, { classes: string; tone: Tone }>;

interface ClosedSignProps {
  sign: Sign;
  matchLabel: string;
  /** Undefined unless the player picked `sign`. */
  outcome: Schemas['Outcome'] | undefined;
  isResult: boolean;
  /** The share of the league that picked `sign`. */
  percentage: number | undefined;
  fullWidth: boolean;
}

function buildAccessibleName({
  sign,
  matchLabel,
  outcome,
  isResult,
  percentage,
}: ClosedSignProps): string {
  const parts = [matchLabel];
  if (outcome) parts.push(i18n.t(`common.pick.${outcome}`, { sign }));
  else parts.push(isResult ? i18n.t('coupons.closed.result', { sign }) : sign);
  if (percentage !== undefined) parts.push(i18n.t('coupons.closed.splitShare', { percentage }));
  return parts.join(', ');
}

function OutcomeMark({ isCorrect }: { isCorrect: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View
      className={clsx(
        'absolute -right-1.5 -top-1.5 h-4 w-4 items-center justify-center rounded-full',
        isCorrect ? 'bg-success' : 'bg-danger',
      )}
    >
      <Icon name={isCorrect ? 'checkmark' : 'close'} size={12} color={colors.surface} />
    </View>
  );
}

/** One segment of the 1/X/2 selector after the deadline. */
export function ClosedSign(props: ClosedSignProps): ReactElement {
  const { sign, outcome, isResult, percentage, fullWidth } = props;
  const width = useOptionWidth(SIGN_OPTIONS.length);
  const { classes, tone } = appearances[outcome ?? (isResult ? 'missedResult' : 'unpicked')];
  return (
    <View
      accessible
      role="radio"
      aria-disabled
      aria-checked={outcome !== undefined}
      aria-label={buildAccessibleName(props)}
      className={clsx('min-h-12 items-center justify-center rounded-xl border-[1.5px]', classes)}
      style={fullWidth ? { flex: 1 } : { width }}
    >
      <Text variant="heading" weight="bold" tone={tone} dense>
        {sign}
      </Text>
      {percentage !== undefined && (
        <Text tabular variant="micro" tone={tone} dense className="-mt-0.5">
          {percentage}%
        </Text>
      )}
      {(outcome === 'correct' || outcome === 'wrong') && (
        <OutcomeMark isCorrect={outcome === 'correct'} />
      )}
    </View>
  );
}
