import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { i18n } from '@/i18n';

import { Text } from '../Text';
import type { Tone } from '../tones';

// Only a correct pick has a solid outline, so right and wrong differ without colour too.
const appearances = {
  correct: { classes: 'border-success bg-success-tint', tone: 'success' },
  wrong: { classes: 'border-danger-tint bg-danger-tint', tone: 'danger' },
  pending: { classes: 'border-border bg-inset', tone: 'default' },
  void: { classes: 'border-dashed border-muted bg-transparent', tone: 'muted' },
  empty: { classes: 'border-dashed border-border-strong bg-transparent', tone: 'muted' },
} satisfies Record<string, { classes: string; tone: Tone }>;

/** Undefined or null for a match that the column has no pick for. */
type TilePick =
  { sign: string; outcome: Exclude<keyof typeof appearances, 'empty'> } | null | undefined;

interface PickTileProps {
  pick: TilePick;
  /** Replaces the default width of 30 points. */
  className?: string;
}

const labelsByPick = new Map<string, string>();

/** Memoized, because a screen holds hundreds of tiles with only 13 different labels. */
function getPickLabel(pick: TilePick): string {
  const { sign, outcome } = pick ?? { sign: '', outcome: 'empty' };
  const label = labelsByPick.get(outcome + sign) ?? i18n.t(`common.pick.${outcome}`, { sign });
  labelsByPick.set(outcome + sign, label);
  return label;
}

export function PickTile({ pick, className = 'w-[30px]' }: PickTileProps): ReactElement {
  const { classes, tone } = appearances[pick?.outcome ?? 'empty'];
  return (
    <View
      accessible
      role="img"
      aria-label={getPickLabel(pick)}
      className={clsx(
        'min-h-[30px] items-center justify-center rounded-lg border-[1.5px]',
        classes,
        className,
      )}
    >
      <Text variant="bodyStrong" weight="bold" tone={tone} dense>
        {pick?.sign ?? '–'}
      </Text>
    </View>
  );
}

/** A whole column in match order, ten tiles to a line. */
export function PickStrip({ picks }: { picks: readonly TilePick[] }): ReactElement {
  return (
    <View className="-m-[1.5px] flex-row flex-wrap">
      {picks.map((pick, index) => (
        // Just under 10%, so that rounding cannot wrap the tenth tile.
        <View key={index} className="w-[9.99%] p-[1.5px]">
          <PickTile pick={pick} className="w-full" />
        </View>
      ))}
    </View>
  );
}
