import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ScreenFooter } from '@/components';
import { deleteDraft } from '@/store/drafts';

import { type ColumnProps, useLocalColumn } from '../localColumn';
import { useSubmitColumn } from '../queue/useSubmitColumn';
import {
  NotSubmittedStatus,
  QueuedStatus,
  ReceivedStatus,
  UnsentChangesStatus,
} from './ColumnStatus';

/** Always says whether the column counts, and offers to submit whatever the server lacks. */
export function ColumnFooter({ playerCoupon, columnKey }: ColumnProps): ReactElement {
  const { t } = useTranslation();
  const { coupon, column } = playerCoupon;
  const { signs, isQueued, hasUnsentChanges } = useLocalColumn({ playerCoupon, columnKey });
  const submitColumn = useSubmitColumn({ playerCoupon, columnKey });
  const pickCount = Object.keys(signs).length;
  const isSubmitted = isQueued || column !== null;

  function renderStatus(): ReactElement {
    if (isSubmitted && hasUnsentChanges)
      return <UnsentChangesStatus onDiscard={() => deleteDraft(columnKey)} />;
    if (isQueued) return <QueuedStatus />;
    if (column?.submittedAt) return <ReceivedStatus submittedAt={column.submittedAt} />;
    return <NotSubmittedStatus pickCount={pickCount} matchCount={coupon.matches.length} />;
  }

  return (
    <ScreenFooter>
      <View className="min-h-12 flex-row items-center gap-3">
        <View collapsable={false} aria-live="polite" className="flex-1">
          {renderStatus()}
        </View>
        {(!isSubmitted || hasUnsentChanges) && (
          <Button
            label={t('coupons.submit')}
            disabled={pickCount < coupon.matches.length}
            onPress={() => submitColumn(signs)}
          />
        )}
      </View>
    </ScreenFooter>
  );
}
