import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { ListCard, ListRow } from '@/components';
import { formatRoundName } from '@/features/cups/labels';
import { openCup } from '@/features/cups/navigation';
import { formatPlayerName, joinLabels } from '@/utils/labels';

/** Links to the player's cup ties that the coupon decides. */
export function CupTieList({ cupTies }: { cupTies: Schemas['OwnCupTie'][] }): ReactElement | null {
  const { t } = useTranslation();
  if (cupTies.length === 0) return null;
  return (
    <ListCard>
      {cupTies.map(({ cupId, cupName, round, opponent }) => (
        <ListRow
          key={cupId}
          icon="trophy-outline"
          title={
            opponent
              ? t('coupons.cupTie.withOpponent', { opponent: formatPlayerName(opponent) })
              : t('coupons.cupTie.withoutOpponent')
          }
          subtitle={joinLabels([cupName, formatRoundName(round)])}
          onPress={() => openCup(cupId)}
        />
      ))}
    </ListCard>
  );
}
