import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice } from '@/components';

import type { CouponForm } from './useCouponForm';

/** Replaces the save buttons until the organizer chooses between two lists of matches. */
export function ConflictFooter({ form }: { form: CouponForm }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Notice tone="warning" message={t('editor.conflict.title')} />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          className="flex-1"
          label={t('editor.conflict.keepEdited')}
          onPress={() => form.resolveConflict('edited')}
        />
        <Button
          className="flex-1"
          label={t('editor.conflict.takeStored')}
          onPress={() => form.resolveConflict('stored')}
        />
      </View>
    </>
  );
}
