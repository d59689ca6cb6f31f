import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, type User } from '@/api';
import { ListCard, SectionHeader, showToast, SwitchRow } from '@/components';
import { LocalReminderSwitch } from '@/features/reminders/LocalReminderSwitch';

import { useUpdateAccountMutation } from './queries';

interface MailReminderSwitchProps {
  account: User;
  setting: 'mailOnPublish' | 'mailBeforeDeadline';
}

function MailReminderSwitch({ account, setting }: MailReminderSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useUpdateAccountMutation();
  const pendingValue = isPending ? variables[setting] : undefined;

  function saveSetting(isEnabled: boolean): void {
    mutate(
      { [setting]: isEnabled },
      { onError: (error) => showToast(getErrorMessage(error), 'error') },
    );
  }

  return (
    <SwitchRow
      label={t(`profile.reminders.${setting}.label`)}
      hint={t(`profile.reminders.${setting}.hint`)}
      value={pendingValue ?? account[setting]}
      onChange={saveSetting}
    />
  );
}

/** The mail switches appear once `account` is loaded. */
export function RemindersSection({ account }: { account: User | undefined }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('profile.reminders.title')} />
      <ListCard>
        <LocalReminderSwitch />
        {account && <MailReminderSwitch account={account} setting="mailBeforeDeadline" />}
        {account && <MailReminderSwitch account={account} setting="mailOnPublish" />}
      </ListCard>
    </>
  );
}
