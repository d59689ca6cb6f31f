import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage, type User } from '@/api';
import { Avatar, Card, IconButton, showToast, Text, TextEditSheet } from '@/components';
import { displayNameFieldProps, displayNameSchema } from '@/features/auth/fields';

import { useUpdateAccountMutation } from './queries';

export function AccountCard({ account }: { account: User }): ReactElement {
  const { t } = useTranslation();
  const updateAccount = useUpdateAccountMutation();
  const [isEditing, setIsEditing] = useState(false);

  async function saveName(displayName: string): Promise<void> {
    await updateAccount.mutateAsync({ displayName });
    showToast(t('profile.name.saved'));
  }

  return (
    <Card className="flex-row items-center gap-3">
      <Avatar name={account.displayName} size={56} />
      <View className="flex-1">
        <Text variant="title" numberOfLines={3}>
          {account.displayName}
        </Text>
        <Text variant="caption" tone="muted">
          {account.email}
        </Text>
      </View>
      <IconButton
        icon="create-outline"
        label={t('profile.name.edit')}
        onPress={() => setIsEditing(true)}
      />
      <TextEditSheet
        visible={isEditing}
        title={t('profile.name.edit')}
        field={displayNameFieldProps}
        initialValue={account.displayName}
        schema={displayNameSchema}
        onSubmit={saveName}
        getErrorMessage={getErrorMessage}
        onClose={() => setIsEditing(false)}
      />
    </Card>
  );
}
