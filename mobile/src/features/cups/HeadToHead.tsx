import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Numeral, Text } from '@/components';

import type { SideView } from './roundViews';
import { SlotAvatar } from './SlotAvatar';

function Contender({ side, isFinal }: { side: SideView; isFinal: boolean }): ReactElement {
  const isMuted = side.outcome === 'lost' || side.player === undefined;
  const tone = side.isOwn ? 'accent' : 'default';
  return (
    <View className="flex-1 items-center gap-1">
      <View className="h-16 justify-center">
        <SlotAvatar
          player={side.player}
          size={56}
          medal={isFinal && side.outcome === 'won' ? 'gold' : undefined}
        />
      </View>
      <Text variant="bodyStrong" tone={isMuted ? 'muted' : tone} className="max-w-full text-center">
        {side.label}
      </Text>
    </View>
  );
}

function Points({ side }: { side: SideView }): ReactElement | null {
  if (side.points === null) return null;
  return <Numeral value={side.points} tone={side.outcome === 'lost' ? 'muted' : 'default'} />;
}

interface HeadToHeadProps {
  sideA: SideView;
  sideB: SideView;
  isFinal: boolean;
}

/** The two players of a tie, with the score between them once there is one. */
export function HeadToHead({ sideA, sideB, isFinal }: HeadToHeadProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1 self-stretch">
      <Contender side={sideA} isFinal={isFinal} />
      <View className="h-16 flex-row items-center gap-1.5">
        <Points side={sideA} />
        <Text variant="heading" weight="bold" tone="muted">
          {sideA.points === null ? t('cups.bracket.versus') : '–'}
        </Text>
        <Points side={sideB} />
      </View>
      <Contender side={sideB} isFinal={isFinal} />
    </View>
  );
}
