import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, useIsNarrowScreen } from '@/components';
import { formatPlayerName } from '@/utils/labels';

import { SlotAvatar } from '../SlotAvatar';
import type { Cup, CupGroupRow } from '../types';

export const GROUP_COLUMNS = [
  { key: 'winCount', widthClass: 'w-6' },
  { key: 'drawCount', widthClass: 'w-6' },
  { key: 'lossCount', widthClass: 'w-6' },
  { key: 'couponPoints', widthClass: 'w-9' },
  { key: 'tiePoints', widthClass: 'w-8' },
] as const;

interface GroupTableRowProps {
  cup: Cup;
  row: CupGroupRow;
  position: number;
}

export function GroupTableRow({ cup, row, position }: GroupTableRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const player = cup.entrants.find((entrant) => entrant.playerId === row.playerId);
  const name = player ? formatPlayerName(player) : t('cups.slots.seed', { seed: row.seed });
  return (
    <View
      accessible
      role="group"
      aria-label={t('cups.groups.row', { ...row, position, name })}
      className={clsx(
        'min-h-12 flex-row items-center border-t border-border py-1 pl-3 pr-2',
        row.playerId === cup.me.playerId ? 'bg-accent-tint' : 'bg-surface',
      )}
    >
      <View className="flex-1 flex-row items-center gap-2">
        <Text tabular variant="label" tone="muted" className="min-w-4 text-center">
          {position}
        </Text>
        {!isNarrowScreen && <SlotAvatar player={player} size={28} />}
        <Text
          variant={player ? 'bodyStrong' : 'body'}
          tone={player ? 'default' : 'muted'}
          numberOfLines={2}
          className="flex-1"
        >
          {name}
        </Text>
      </View>
      {GROUP_COLUMNS.map(({ key, widthClass }) => (
        <Text
          key={key}
          tabular
          variant={key === 'tiePoints' ? 'heading' : 'caption'}
          tone={key === 'tiePoints' ? 'default' : 'muted'}
          dense
          className={clsx('text-center', widthClass)}
        >
          {row[key]}
        </Text>
      ))}
    </View>
  );
}
