import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage, type User } from '@/api';
import {
  Avatar,
  Card,
  Icon,
  IconButton,
  showToast,
  Text,
  TextEditSheet,
  useIsNarrowScreen,
} from '@/components';
import { displayNameFieldProps, displayNameSchema } from '@/features/auth/fields';

import { useUpdateAccountMutation } from './queries';

export function AccountCard({ account }: { account: User }): ReactElement {
  const { t } = useTranslation();
  const updateAccountMutation = useUpdateAccountMutation();
  const isNarrowScreen = useIsNarrowScreen();
  const [isEditing, setIsEditing] = useState(false);

  async function saveName(displayName: string): Promise<void> {
    await updateAccountMutation.mutateAsync({ displayName });
    showToast(t('profile.name.saved'));
  }

  return (
    <Card padded={false}>
      <View className="flex-row items-center gap-3 p-4">
        <Avatar name={account.displayName} size={52} />
        <Text variant={isNarrowScreen ? 'heading' : 'title'} className="min-w-0 flex-1">
          {account.displayName}
        </Text>
        <IconButton
          icon="create-outline"
          label={t('profile.name.edit')}
          onPress={() => setIsEditing(true)}
        />
      </View>
      <View className="flex-row items-center gap-3 border-t border-border px-4 py-3">
        <Icon name="mail-outline" size={22} tone="muted" />
        <Text tone="muted" numberOfLines={1} ellipsizeMode="middle" className="min-w-0 flex-1">
          {account.email}
        </Text>
      </View>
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
