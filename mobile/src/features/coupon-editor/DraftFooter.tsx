import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ConfirmDialog, ListCard, ListRow } from '@/components';
import { formatLongDateTime } from '@/utils/dates';

import { RepeatedTeamsNotice } from './RepeatedTeamsNotice';
import type { CouponForm } from './useCouponForm';
import type { CouponSubmission } from './useCouponSubmission';

interface DraftFooterProps {
  form: CouponForm;
  submission: CouponSubmission;
  recipientCount: number;
}

export function DraftFooter({ form, submission, recipientCount }: DraftFooterProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { pendingAction, submitCoupon } = submission;
  const { category, matchday, deadline, matches } = form.values;

  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        className="flex-1"
        label={t('editor.draft.save')}
        loading={pendingAction === 'save'}
        disabled={pendingAction === 'publish'}
        onPress={() => void submitCoupon('save')}
      />
      <Button
        className="flex-1"
        label={t('editor.publish.action')}
        loading={pendingAction === 'publish'}
        disabled={pendingAction === 'save'}
        onPress={() => setIsConfirming(form.validate())}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('editor.publish.title', { matchday: Number(matchday) })}
        message={`${t('editor.publish.recipients', { count: recipientCount })} ${t('editor.publish.lateJoiners')}`}
        confirmLabel={t('editor.publish.confirm')}
        loading={pendingAction === 'publish'}
        onConfirm={() => void submitCoupon('publish').then(() => setIsConfirming(false))}
        onCancel={() => setIsConfirming(false)}
      >
        <View className="gap-2 pt-2">
          <ListCard>
            <ListRow
              icon="football-outline"
              title={t('common.matches', { count: matches.length })}
              subtitle={category.name}
            />
            <ListRow
              icon="calendar-outline"
              title={formatLongDateTime(deadline)}
              subtitle={t('editor.fields.deadline')}
            />
          </ListCard>
          <RepeatedTeamsNotice matches={matches} />
        </View>
      </ConfirmDialog>
    </View>
  );
}
