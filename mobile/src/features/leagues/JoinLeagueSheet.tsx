import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components';

import { useJoinForm } from './useJoinForm';

export function JoinLeagueSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { codeField, submitButton } = useJoinForm({ onJoined: onClose });
  return (
    <BottomSheet
      visible
      title={t('leagues.join.title')}
      subtitle={t('leagues.join.message')}
      footer={submitButton}
      onClose={onClose}
    >
      {codeField}
    </BottomSheet>
  );
}
