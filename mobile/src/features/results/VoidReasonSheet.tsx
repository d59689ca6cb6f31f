import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components';

interface VoidReasonSheetProps {
  visible: boolean;
  matchLabel: string;
  onSelect: (postponed: boolean) => void;
  /** Adds an action that clears the result. */
  onClear?: () => void;
  onClose: () => void;
}

export function VoidReasonSheet({
  matchLabel,
  onSelect,
  onClear,
  ...sheetProps
}: VoidReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const actions: SheetAction[] = [
    {
      icon: 'calendar-outline',
      label: t('common.postponed'),
      description: t('results.voidReason.postponedDescription'),
      onPress: () => onSelect(true),
    },
    {
      icon: 'remove-circle-outline',
      label: t('results.voidReason.cancelled'),
      description: t('results.voidReason.cancelledDescription'),
      onPress: () => onSelect(false),
    },
  ];
  if (onClear) {
    actions.push({
      icon: 'arrow-undo-outline',
      label: t('results.voidReason.clear'),
      onPress: onClear,
    });
  }
  return (
    <ActionSheet
      title={matchLabel}
      subtitle={t('results.voidReason.subtitle')}
      actions={actions}
      {...sheetProps}
    />
  );
}
