import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components';
import { useCurrentLeague } from '@/features/shell';
import { removeColumn, useColumnQueueStore } from '@/store/columnQueue';

/** Says why the server refused a column in this league, one refusal at a time, until dismissed. */
export function RefusalNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { playerId } = useCurrentLeague();
  const refusal = useColumnQueueStore(({ refused }) =>
    refused.find((column) => column.playerId === playerId),
  );
  if (!refusal) return null;
  return (
    <View className="px-4 pb-1 pt-2">
      <Notice
        tone="danger"
        title={t('coupons.refusal.title', { matchday: refusal.matchday })}
        message={t(`errors.${refusal.errorCode}`)}
        action={{ label: t('coupons.refusal.dismiss'), onPress: () => removeColumn(refusal) }}
      />
    </View>
  );
}
