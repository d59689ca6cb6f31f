import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, ScrollBody } from '@/components';

import type { CupTabProps } from './tabProps';
import { CupNotice } from './CupNotice';
import { FeaturedTie } from './FeaturedTie';
import { GroupTable } from './GroupTable';

export function GroupsTab({ cup, rounds, onRefresh }: CupTabProps): ReactElement {
  const { t } = useTranslation();
  const round = rounds.find(
    ({ round, kind }) => kind === 'group' && round === cup.currentRound?.round,
  );
  const ownTie = round?.ties.find((tie) => tie.isOwn);
  const ownGroupNo = cup.entrants.find(({ playerId }) => playerId === cup.me.playerId)?.groupNo;
  const groups = [
    ...cup.groups.filter(({ groupNo }) => groupNo === ownGroupNo),
    ...cup.groups.filter(({ groupNo }) => groupNo !== ownGroupNo),
  ];
  return (
    <ScrollBody onRefresh={onRefresh}>
      <CupNotice cup={cup} />
      {round && ownTie && <FeaturedTie cupId={cup.id} round={round} tie={ownTie} />}
      {groups.map((group) => (
        <GroupTable key={group.groupNo} cup={cup} group={group} />
      ))}
      <Notice message={t('cups.groups.legend')} />
    </ScrollBody>
  );
}
