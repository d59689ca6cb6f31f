import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showFormError } from '@/api';
import { BottomSheet, Button, FormTextField, showToast } from '@/components';
import { nameSchema } from '@/utils/nameSchema';

import { DeleteTeamButton } from './DeleteTeamButton';
import { KitField } from './KitField';
import { type TeamListItem, useUpdateTeamMutation } from './queries';

const teamSchema = z.object({
  name: nameSchema,
  primaryColor: z.string(),
  secondaryColor: z.string(),
});

interface EditTeamSheetProps {
  team: TeamListItem;
  onClose: () => void;
}

export function EditTeamSheet({ team, onClose }: EditTeamSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(teamSchema),
    defaultValues: {
      name: team.name,
      primaryColor: team.primaryColor,
      secondaryColor: team.secondaryColor,
    },
  });
  const [primaryColor, secondaryColor] = useWatch({
    control: form.control,
    name: ['primaryColor', 'secondaryColor'],
  });
  const update = useUpdateTeamMutation(team.id);

  function handleSaved(): void {
    showToast(t('teams.saved'), 'success');
    onClose();
  }

  const saveTeam = form.handleSubmit((values) =>
    update.mutate(values, {
      onSuccess: handleSaved,
      onError: (error) => showFormError(form, error),
    }),
  );

  return (
    <BottomSheet
      visible
      title={t('teams.edit')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.actions.save')}
          loading={update.isPending}
          onPress={() => void saveTeam()}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('teams.name')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <KitField
        kit={{ primaryColor, secondaryColor }}
        onChange={(field, color) => form.setValue(field, color, { shouldDirty: true })}
      />
      <DeleteTeamButton team={team} onDeleted={onClose} />
    </BottomSheet>
  );
}
