import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components';

import { formatGroupLetter } from '../labels';
import { openTie } from '../navigation';
import { describeTie, type SideView, type TieView } from '../roundViews';

function SideName({ side, className }: { side: SideView | null; className: string }): ReactElement {
  const { t } = useTranslation();
  const isMuted = side?.player === undefined || side.outcome === 'lost';
  return (
    <Text
      variant={isMuted ? 'caption' : 'label'}
      tone={isMuted ? 'muted' : 'default'}
      numberOfLines={2}
      className={clsx('flex-1', className)}
    >
      {side?.label ?? t('cups.slots.bye')}
    </Text>
  );
}

export function ScheduleTieRow({ cupId, tie }: { cupId: string; tie: TieView }): ReactElement {
  const { t } = useTranslation();
  const isPlayed = tie.pointsA !== null;
  return (
    <Pressable
      role={tie.hasVisibleColumns ? 'button' : 'group'}
      aria-label={describeTie(tie)}
      disabled={!tie.hasVisibleColumns}
      onPress={() => openTie(cupId, tie.tieNo)}
      className={clsx(
        'min-h-12 justify-center gap-1 px-3 py-1.5 active:opacity-70',
        tie.isOwn ? 'bg-accent-tint' : 'bg-surface',
      )}
    >
      <View className="flex-row items-center gap-2">
        <Text variant="overline" className="min-w-4 text-center">
          {tie.groupNo !== null && formatGroupLetter(tie.groupNo)}
        </Text>
        <SideName side={tie.sideA} className="text-right" />
        <View className="min-w-14 items-center rounded-lg bg-inset px-1.5 py-1">
          <Text tabular variant="label" weight="bold" tone={isPlayed ? 'default' : 'muted'}>
            {isPlayed ? `${tie.pointsA} – ${tie.pointsB}` : '–'}
          </Text>
        </View>
        <SideName side={tie.sideB} className="text-left" />
        <View className="w-4">
          {tie.hasVisibleColumns && <Icon name="chevron-forward" size={16} tone="muted" />}
        </View>
      </View>
      {tie.tiebreak && (
        <Text variant="micro" weight="semibold" tone="muted" className="text-center">
          {t(`cups.tiebreaks.${tie.tiebreak}`)}
        </Text>
      )}
    </Pressable>
  );
}
