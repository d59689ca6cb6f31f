import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ListRow } from '@/components';

import { formatCupOutline, formatCupStage } from '../labels';
import { openCup, openCupEditor } from '../navigation';
import type { CupSummary } from '../types';
import { DeleteCupDialog } from './DeleteCupDialog';

export function ManagedCupRow({ cup }: { cup: CupSummary }): ReactElement {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<'actions' | 'deletion' | null>(null);
  return (
    <>
      <ListRow
        icon={cup.status === 'finished' ? 'trophy' : 'trophy-outline'}
        title={cup.name}
        subtitle={formatCupStage(cup)}
        onPress={() => setOverlay('actions')}
      />
      <ActionSheet
        visible={overlay === 'actions'}
        title={cup.name}
        subtitle={formatCupOutline(cup)}
        onClose={() => setOverlay(null)}
        actions={[
          { label: t('cups.manage.open'), icon: 'eye-outline', onPress: () => openCup(cup.id) },
          {
            label: t('cups.manage.edit'),
            icon: 'create-outline',
            disabledReason: cup.status === 'setup' ? undefined : t('errors.cup_started'),
            onPress: () => openCupEditor(cup.id),
          },
          {
            label: t('cups.manage.delete'),
            icon: 'trash-outline',
            destructive: true,
            onPress: () => setOverlay('deletion'),
          },
        ]}
      />
      {overlay === 'deletion' && <DeleteCupDialog cup={cup} onClose={() => setOverlay(null)} />}
    </>
  );
}
