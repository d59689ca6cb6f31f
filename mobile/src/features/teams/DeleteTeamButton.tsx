import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import { DestructiveButton } from '@/features/shell';

import { type TeamListItem, useDeleteTeamMutation } from './queries';

interface DeleteTeamButtonProps {
  team: TeamListItem;
  onDeleted: () => void;
}

export function DeleteTeamButton({ team, onDeleted }: DeleteTeamButtonProps): ReactElement {
  const { t } = useTranslation();
  const deleteTeamMutation = useDeleteTeamMutation();

  function handleDeleted(): void {
    showToast(t('teams.deleted'));
    onDeleted();
  }

  return (
    <DestructiveButton
      icon="trash-outline"
      label={t('teams.delete')}
      disabledReason={
        team.matchCount > 0 ? t('teams.inUse', { count: team.matchCount }) : undefined
      }
      dialog={{
        title: t('teams.deleteTitle', { name: team.name }),
        message: t('teams.deleteMessage'),
        confirmLabel: t('common.actions.delete'),
        mutation: deleteTeamMutation,
      }}
      onConfirm={() => deleteTeamMutation.mutate(team.id, { onSuccess: handleDeleted })}
    />
  );
}
