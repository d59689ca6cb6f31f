import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, BottomSheet, ListRow, VirtualizedListCard } from '@/components';
import { joinLabels } from '@/utils/labels';

import type { CouponSummary } from '../queries';
import { ReminderButton } from './ReminderButton';

interface MissingPlayersSheetProps {
  visible: boolean;
  coupon: CouponSummary;
  names: string[];
  onClose: () => void;
}

export function MissingPlayersSheet({
  coupon,
  names,
  ...sheetProps
}: MissingPlayersSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      fullHeight
      title={t('organizer.missing.title')}
      subtitle={joinLabels([
        t('common.matchday', { matchday: coupon.matchday }),
        t('common.players', { count: names.length }),
      ])}
      footer={<ReminderButton variant="primary" coupon={coupon} names={names} />}
      {...sheetProps}
    >
      <VirtualizedListCard
        data={names}
        renderRow={(name) => <ListRow title={name} leading={<Avatar name={name} />} />}
        contentContainerStyle={{ paddingBottom: 12 }}
      />
    </BottomSheet>
  );
}
