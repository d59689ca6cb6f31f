import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';

export function RulesRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow icon="book-outline" title={t('rules.title')} onPress={() => router.push('/rules')} />
  );
}
