import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, showToast } from '@/components';

import { type TeamListItem, useDeleteTeamMutation } from './queries';

interface DeleteTeamButtonProps {
  team: TeamListItem;
  onDeleted: () => void;
}

export function DeleteTeamButton({ team, onDeleted }: DeleteTeamButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteTeamMutation();
  const closeDialog = (): void => setIsConfirming(false);

  function handleDeleted(): void {
    showToast(t('teams.deleted'));
    onDeleted();
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('teams.delete')}
        disabledReason={
          team.matchCount > 0 ? t('teams.inUse', { count: team.matchCount }) : undefined
        }
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('teams.deleteTitle', { name: team.name })}
        message={t('teams.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        loading={deletion.isPending}
        onConfirm={() =>
          deletion.mutate(team.id, { onSuccess: handleDeleted, onError: closeDialog })
        }
        onCancel={closeDialog}
      />
    </>
  );
}
