import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormSubmission } from '@/api';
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
  const updateTeamMutation = useUpdateTeamMutation(team.id);

  const { submitForm, isSubmitting } = useFormSubmission(form, async (values) => {
    await updateTeamMutation.mutateAsync(values);
    showToast(t('teams.saved'));
    onClose();
  });

  return (
    <BottomSheet
      visible
      title={t('teams.edit')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('common.actions.save')} loading={isSubmitting} onPress={submitForm} />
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
