import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormBody, Notice, showToast, useDiscardGuard } from '@/components';
import { goBack } from '@/utils/navigation';

import { ConflictFooter } from './ConflictFooter';
import { CouponFields } from './CouponFields';
import { DeleteDraftButton } from './DeleteDraftButton';
import { DraftFooter } from './DraftFooter';
import { LockedMatchList } from './LockedMatchList';
import { MatchSection } from './MatchSection';
import { useCouponForm } from './useCouponForm';
import { useCouponSubmission } from './useCouponSubmission';
import { WithdrawButton } from './WithdrawButton';
import type { CouponDashboard, EditorDashboard } from './types';

interface CouponEditorProps {
  editor: EditorDashboard;
  /** The draft or open coupon to edit. Absent for a new coupon. */
  stored?: CouponDashboard;
}

export function CouponEditor({ editor, stored }: CouponEditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useCouponForm(editor, stored);
  const { discardDialog, allowLeaving } = useDiscardGuard(form.isDirty);
  const isPublished = stored?.coupon.status === 'open';
  const columnCount = stored?.columnCount ?? 0;

  function leaveEditor(message: string): void {
    showToast(message);
    allowLeaving();
    goBack('/organizer');
  }

  const submission = useCouponSubmission(form, stored?.coupon.id, leaveEditor);
  const footer = isPublished ? (
    <Button
      label={t('editor.published.save')}
      disabled={!form.isDirty}
      loading={submission.pendingAction !== null}
      onPress={() => void submission.submitCoupon('save')}
    />
  ) : (
    <DraftFooter form={form} submission={submission} recipientCount={editor.recipientCount} />
  );

  return (
    <FormBody footer={form.hasConflict ? <ConflictFooter form={form} /> : footer}>
      {isPublished && (
        <Notice
          title={t('editor.published.title')}
          message={
            columnCount > 0
              ? t('editor.published.locked', { count: columnCount })
              : t('editor.published.editable')
          }
        />
      )}
      <CouponFields form={form} categories={editor.categories} isPublished={isPublished} />
      {columnCount > 0 ? (
        <LockedMatchList matches={form.values.matches} />
      ) : (
        <MatchSection form={form} editor={editor} />
      )}
      {isPublished && <WithdrawButton {...stored} />}
      {stored?.coupon.status === 'draft' && (
        <DeleteDraftButton
          coupon={stored.coupon}
          onDeleted={() => leaveEditor(t('editor.draft.deleted'))}
        />
      )}
      {discardDialog}
    </FormBody>
  );
}
