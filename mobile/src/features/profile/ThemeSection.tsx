import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Theme } from '@/api';
import { SectionHeader, SegmentedControl, showToast } from '@/components';
import { setTheme, usePreferencesStore } from '@/store/preferences';

import { useUpdateAccountMutation } from './queries';

/** The phone stores the theme for the next launch; the account stores it for the next sign-in. */
export function ThemeSection(): ReactElement {
  const { t } = useTranslation();
  const selectedTheme = usePreferencesStore((state) => state.theme);
  const updateAccountMutation = useUpdateAccountMutation();

  function changeTheme(theme: Theme): void {
    setTheme(theme);
    updateAccountMutation.mutate(
      { theme },
      { onError: () => showToast(t('profile.theme.savedLocally'), 'info') },
    );
  }

  return (
    <>
      <SectionHeader title={t('profile.theme.title')} />
      <SegmentedControl
        label={t('profile.theme.title')}
        options={[
          { value: 'system', label: t('profile.theme.system'), icon: 'phone-portrait-outline' },
          { value: 'light', label: t('profile.theme.light'), icon: 'sunny-outline' },
          { value: 'dark', label: t('profile.theme.dark'), icon: 'moon-outline' },
        ]}
        value={selectedTheme}
        onChange={changeTheme}
      />
    </>
  );
}
