import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListRow } from '@/components';
import { signOut, useQueuedColumnCount } from '@/store/session';

/** Asks first only when signing out would discard a queued column. */
export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const queuedCount = useQueuedColumnCount();
  const [isConfirming, setIsConfirming] = useState(false);

  // The queue was sent while the dialog was open, so its warning no longer holds.
  if (isConfirming && queuedCount === 0) setIsConfirming(false);

  function handlePress(): void {
    if (queuedCount > 0) setIsConfirming(true);
    else signOut();
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('profile.signOut.action')}
        chevron={false}
        onPress={handlePress}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message', { count: queuedCount })}
        confirmLabel={t('profile.signOut.confirm')}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
