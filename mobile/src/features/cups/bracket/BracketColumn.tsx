import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components';

import { formatRoundMatchday, formatRoundName } from '../labels';
import type { RoundView } from '../roundViews';
import { BracketTie } from './BracketTie';
import { Connector } from './Connector';

interface BracketColumnProps {
  cupId: string;
  round: RoundView;
  width: number;
}

/** One round. Its ties share the column's height equally, which centres each on its two sources. */
export function BracketColumn({ cupId, round, width }: BracketColumnProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={{ width }}>
      <Text dense role="heading" variant="overline" tone="default" numberOfLines={1}>
        {formatRoundName(round)}
      </Text>
      <Text dense variant="footnote" tone="muted" numberOfLines={1}>
        {round.coupon ? formatRoundMatchday(round) : t('cups.bracket.unassigned')}
      </Text>
      {round.ties.map((tie, index) => (
        <View key={tie.tieNo} className="flex-1 justify-center">
          {tie.slotA.kind === 'winner' && <Connector tie={tie} />}
          <BracketTie
            cupId={cupId}
            tie={tie}
            name={t(`cups.tieKinds.${round.kind}`, { position: index + 1 })}
          />
        </View>
      ))}
    </View>
  );
}
