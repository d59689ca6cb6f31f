import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { SwitchRow } from '@/components';
import { useDevice } from '@/device';
import { setLocalReminderEnabled, usePreferencesStore } from '@/store/preferences';

import { requestNotificationPermission, useNotificationPermission } from './permission';

/** Is on only if reminders can really appear: the user wants them and the system allows them. */
export function LocalReminderSwitch(): ReactElement {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const isEnabled = usePreferencesStore((state) => state.isLocalReminderEnabled);
  const permission = useNotificationPermission();

  function handleChange(shouldEnable: boolean): void {
    setLocalReminderEnabled(shouldEnable);
    if (permission === 'requestable') void requestNotificationPermission(notifications);
    if (permission === 'blocked') void Linking.openSettings();
  }

  return (
    <SwitchRow
      label={t('reminders.switch.label')}
      hint={t(permission === 'blocked' ? 'reminders.switch.blockedHint' : 'reminders.switch.hint')}
      value={isEnabled && permission === 'granted'}
      onChange={handleChange}
    />
  );
}
