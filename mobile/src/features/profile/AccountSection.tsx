import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader } from '@/components';

import { ChangePasswordSheet } from './ChangePasswordSheet';
import { DestructiveRow } from './DestructiveRow';
import { useDeleteAccountMutation } from './queries';
import { SignOutRow } from './SignOutRow';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const deleteAccountMutation = useDeleteAccountMutation();
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  return (
    <>
      <SectionHeader title={t('profile.account')} />
      <ListCard>
        <ListRow
          icon="lock-closed-outline"
          title={t('profile.password.action')}
          onPress={() => setIsChangingPassword(true)}
        />
        <SignOutRow />
        <DestructiveRow
          icon="trash-outline"
          label={t('profile.deletion.action')}
          dialog={{
            title: t('profile.deletion.title'),
            message: t('profile.deletion.message'),
            confirmLabel: t('profile.deletion.confirm'),
          }}
          mutation={deleteAccountMutation}
        />
      </ListCard>
      {isChangingPassword && <ChangePasswordSheet onClose={() => setIsChangingPassword(false)} />}
    </>
  );
}
