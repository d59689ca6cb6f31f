import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, useIsNarrowScreen } from '@/components';
import { abbreviateLongName } from '@/utils/text';

import type { SideView } from '../roundViews';
import { SlotAvatar } from '../SlotAvatar';
import type { CupSlot } from '../types';

export function BracketSide({ side, slot }: { side: SideView; slot: CupSlot }): ReactElement {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const isMuted = side.outcome === 'lost' || side.player === undefined;
  // The connector already shows which tie's winner takes the slot.
  const isUndecided = side.player === undefined && slot.kind === 'winner';
  return (
    <View
      className={clsx(
        'min-h-8 flex-row items-center gap-1.5 px-2.5 py-0.5',
        side.isOwn ? 'bg-accent-tint' : 'bg-surface',
      )}
    >
      {!isNarrowScreen && <SlotAvatar player={side.player} size={24} />}
      <Text
        variant={isMuted ? 'caption' : 'label'}
        tone={isMuted ? 'muted' : 'default'}
        numberOfLines={2}
        dense
        className="flex-1"
      >
        {isUndecided ? t('cups.slots.undecided') : abbreviateLongName(side.label)}
      </Text>
      <Text
        tabular
        variant="label"
        weight="bold"
        tone={side.outcome === 'won' ? 'success' : 'muted'}
      >
        {side.points}
      </Text>
    </View>
  );
}
