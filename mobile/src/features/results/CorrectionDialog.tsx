import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard, Notice, Text } from '@/components';
import { MutationDialog } from '@/features/shell';
import { formatMatch } from '@/utils/labels';
import { formatList } from '@/utils/text';

import { buildResultInputs, type EditedMatch } from './edits';
import { useConfirmResultsMutation } from './queries';
import { CorrectionBadge } from './ResultBadges';

interface CorrectionDialogProps {
  couponId: string;
  editedMatches: EditedMatch[];
  cupNames: string[];
  onCorrected: () => void;
  onCancel: () => void;
}

export function CorrectionDialog({
  couponId,
  editedMatches,
  cupNames,
  onCorrected,
  onCancel,
}: CorrectionDialogProps): ReactElement {
  const { t } = useTranslation();
  const confirmResultsMutation = useConfirmResultsMutation(couponId);
  const changedMatches = editedMatches.filter(({ isChanged }) => isChanged);
  const kind = changedMatches.every(({ match }) => match.postponed) ? 'lateResult' : 'correction';
  const replaysCups = cupNames.length > 0 && kind === 'correction';
  return (
    <MutationDialog
      visible
      title={t(`results.${kind}.dialogTitle`, { count: changedMatches.length })}
      message={t('results.correction.dialogMessage')}
      confirmLabel={t(`results.${kind}.confirm`)}
      mutation={confirmResultsMutation}
      onConfirm={() =>
        confirmResultsMutation.mutate(buildResultInputs(editedMatches), { onSuccess: onCorrected })
      }
      onCancel={onCancel}
    >
      <View className="mt-1 gap-2">
        {replaysCups && (
          <Notice
            tone="warning"
            icon="trophy-outline"
            title={t('results.correction.cupWarningTitle', { count: cupNames.length })}
            message={t('results.correction.cupWarning', { cupNames: formatList(cupNames) })}
          />
        )}
        <ListCard>
          {changedMatches.map((editedMatch) => (
            <View
              key={editedMatch.match.id}
              accessible
              className="flex-row flex-wrap items-center justify-between gap-1.5 px-3 py-2.5"
            >
              <Text variant="label" className="shrink">
                {formatMatch(editedMatch.match)}
              </Text>
              <CorrectionBadge editedMatch={editedMatch} />
            </View>
          ))}
        </ListCard>
      </View>
    </MutationDialog>
  );
}
