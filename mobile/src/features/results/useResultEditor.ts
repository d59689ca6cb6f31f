import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, type Match } from '@/api';
import { showToast } from '@/components';
import { formatMatch } from '@/utils/labels';

import type { ResultEdit, ResultValue } from './edits';
import { useSaveResultMutation } from './queries';

export interface ResultEditor {
  edits: ResultEdit[];
  /** Changes a result on this phone only. */
  editResult: (match: Match, value: ResultValue) => void;
  /** Changes a result and sends it. If the request fails, the edit stays, marked as failed. */
  saveResult: (match: Match, value: ResultValue) => void;
}

export function useResultEditor(couponId: string): ResultEditor {
  const { t } = useTranslation();
  const saveResultMutation = useSaveResultMutation(couponId);
  const [edits, setEdits] = useState<ResultEdit[]>([]);

  function editResult(match: Match, value: ResultValue): ResultEdit {
    const edit = { matchId: match.id, value, hasFailed: false };
    setEdits((current) => [...current.filter(({ matchId }) => matchId !== match.id), edit]);
    return edit;
  }

  // Edits are compared by identity, so a response never affects a later tap on the same match.
  async function saveResult(match: Match, value: ResultValue): Promise<void> {
    const edit = editResult(match, value);
    try {
      await saveResultMutation.mutateAsync({ matchId: match.id, ...value });
      setEdits((current) => current.filter((other) => other !== edit));
    } catch (error) {
      setEdits((current) =>
        current.map((other) => (other === edit ? { ...edit, hasFailed: true } : other)),
      );
      // The toast also reaches an organizer who has left the screen.
      showToast(
        t('results.failure.toast', { match: formatMatch(match), reason: getErrorMessage(error) }),
        'error',
      );
    }
  }

  return { edits, editResult, saveResult: (match, value) => void saveResult(match, value) };
}
