import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components';
import { i18n } from '@/i18n';

import { formatGroupLetter } from '../labels';
import { openTie } from '../navigation';
import { describeTie, type TieView } from '../roundViews';
import { BracketSide } from './BracketSide';

/** Returns "1° A – 2° B" for an opening tie, and an empty string for a later one. */
function formatGroupSlots({ slotA, slotB }: TieView): string {
  return [slotA, slotB]
    .filter((slot) => slot?.kind === 'group')
    .map(({ position, groupNo }) =>
      i18n.t('cups.slots.shortGroup', { position, letter: formatGroupLetter(groupNo) }),
    )
    .join(' – ');
}

interface BracketTieProps {
  cupId: string;
  tie: TieView;
  /** "Semifinale 2" */
  name: string;
}

export function BracketTie({ cupId, tie, name }: BracketTieProps): ReactElement {
  const { t } = useTranslation();
  const hasQualifiers = tie.slotA.kind === 'group' && tie.playerA !== null;
  return (
    <Card
      accessible
      role={tie.hasVisibleColumns ? 'button' : 'group'}
      aria-label={describeTie(tie)}
      padded={false}
      className="pb-1"
      onPress={tie.hasVisibleColumns ? () => openTie(cupId, tie.tieNo) : undefined}
    >
      <View className="min-h-6 justify-center pl-2.5 pt-1">
        {tie.tiebreak ? (
          <Text
            dense
            adjustsFontSizeToFit
            variant="micro"
            weight="semibold"
            tone="muted"
            numberOfLines={1}
          >
            {t(`cups.tiebreaks.${tie.tiebreak}`)}
          </Text>
        ) : (
          <Text dense variant="overline" numberOfLines={1}>
            {hasQualifiers ? formatGroupSlots(tie) : name}
          </Text>
        )}
      </View>
      <BracketSide side={tie.sideA} slot={tie.slotA} />
      {tie.sideB && tie.slotB ? (
        <BracketSide side={tie.sideB} slot={tie.slotB} />
      ) : (
        <View className="min-h-8 flex-row items-center justify-between px-2.5">
          <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
            {t('cups.slots.bye')}
          </Text>
          <Icon name="arrow-forward" size={14} tone="muted" />
        </View>
      )}
    </Card>
  );
}
