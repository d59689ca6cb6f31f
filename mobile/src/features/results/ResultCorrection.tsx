import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Coupon } from '@/api';
import { Button, ScreenFooter, ScrollBody, showToast, Text, useDiscardGuard } from '@/components';
import { goBack } from '@/utils/navigation';

import { CorrectionDialog } from './CorrectionDialog';
import { applyEdits } from './edits';
import { PostponedMatchesNotice } from './PostponedMatchesNotice';
import { CorrectionBadge } from './ResultBadges';
import { ResultList } from './ResultList';
import { ResultsHeading } from './ResultsHeading';
import type { ResultEditor } from './useResultEditor';

interface ResultCorrectionProps {
  coupon: Coupon;
  /** The cups that a correction replays. */
  cupNames: string[];
  editor: ResultEditor;
}

/** The results of a scored coupon: changes stay on the phone until they are confirmed together. */
export function ResultCorrection({
  coupon,
  cupNames,
  editor,
}: ResultCorrectionProps): ReactElement {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  // An unsaved edit from before the coupon was scored may clear a result, which no correction can.
  const edits = editor.edits.filter(({ value }) => value.result !== null);
  const editedMatches = applyEdits(coupon.matches, edits);
  const changeCount = editedMatches.filter(({ isChanged }) => isChanged).length;
  const hasChanges = changeCount > 0;
  const { discardDialog, allowLeaving } = useDiscardGuard(hasChanges);

  function handleCorrected(): void {
    setIsDialogVisible(false);
    showToast(t('results.correction.confirmed'));
    allowLeaving();
    goBack('/organizer');
  }

  return (
    <>
      <ScrollBody>
        <ResultsHeading coupon={coupon} />
        <PostponedMatchesNotice matches={coupon.matches} />
        <ResultList
          editedMatches={editedMatches}
          BadgeComponent={CorrectionBadge}
          onChange={editor.editResult}
        />
      </ScrollBody>
      <ScreenFooter>
        <View className="flex-row items-center gap-4">
          <Text variant="label" tone={hasChanges ? 'warning' : 'muted'} className="flex-1">
            {hasChanges
              ? t('results.correction.count', { count: changeCount })
              : t('results.correction.none')}
          </Text>
          <Button
            label={t('common.actions.confirm')}
            disabled={!hasChanges}
            onPress={() => setIsDialogVisible(true)}
          />
        </View>
      </ScreenFooter>
      {isDialogVisible && (
        <CorrectionDialog
          couponId={coupon.id}
          editedMatches={editedMatches}
          cupNames={cupNames}
          onCorrected={handleCorrected}
          onCancel={() => setIsDialogVisible(false)}
        />
      )}
      {discardDialog}
    </>
  );
}
