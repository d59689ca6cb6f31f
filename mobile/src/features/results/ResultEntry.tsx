import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Coupon, getErrorMessage } from '@/api';
import { ScrollBody, showToast, Text, useDiscardGuard } from '@/components';
import { goBack } from '@/utils/navigation';

import { applyEdits, buildResultInputs } from './edits';
import { FailedSavesFooter } from './FailedSavesFooter';
import { ProgressFooter } from './ProgressFooter';
import { useConfirmResultsMutation } from './queries';
import { EntryBadge } from './ResultBadges';
import { ResultList } from './ResultList';
import { ResultsHeading } from './ResultsHeading';
import type { ResultEditor } from './useResultEditor';

interface ResultEntryProps {
  coupon: Coupon;
  editor: ResultEditor;
}

/** The results of a closed coupon: each tap is saved at once, and Conferma scores the coupon. */
export function ResultEntry({ coupon, editor }: ResultEntryProps): ReactElement {
  const { t } = useTranslation();
  const confirmResultsMutation = useConfirmResultsMutation(coupon.id);
  const editedMatches = applyEdits(coupon.matches, editor.edits);
  const failedMatches = editedMatches.filter(({ hasFailed }) => hasFailed);
  const results = buildResultInputs(editedMatches);
  const { discardDialog, allowLeaving } = useDiscardGuard(failedMatches.length > 0);

  function retryFailedSaves(): void {
    for (const { match, value } of failedMatches) editor.saveResult(match, value);
  }

  function confirmResults(): void {
    confirmResultsMutation.mutate(results, {
      onSuccess: () => {
        showToast(t('results.confirmed'));
        allowLeaving();
        goBack('/organizer');
      },
      onError: (error) => showToast(getErrorMessage(error), 'error'),
    });
  }

  return (
    <>
      <ScrollBody>
        <ResultsHeading coupon={coupon} />
        <ResultList
          isClearable
          editedMatches={editedMatches}
          BadgeComponent={EntryBadge}
          disabled={confirmResultsMutation.isPending}
          onChange={editor.saveResult}
        />
        <Text variant="footnote" tone="muted" className="text-center">
          {t('results.clearHint')}
        </Text>
      </ScrollBody>
      {failedMatches.length > 0 ? (
        <FailedSavesFooter failureCount={failedMatches.length} onRetry={retryFailedSaves} />
      ) : (
        <ProgressFooter
          resultCount={results.length}
          matchCount={editedMatches.length}
          isSaving={editor.edits.length > 0}
          isConfirming={confirmResultsMutation.isPending}
          onConfirm={confirmResults}
        />
      )}
      {discardDialog}
    </>
  );
}
