import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo, ScrollBody, SkeletonList, Text } from '@/components';
import { useDevice } from '@/device';
import { QueryBoundary } from '@/features/shell';

import { AccountCard } from './AccountCard';
import { AccountSection } from './AccountSection';
import { useAccountQuery } from './queries';
import { RemindersSection } from './RemindersSection';
import { ThemeSection } from './ThemeSection';

/** Shows `children` under the account card. Signing out stays possible when the account fails to load. */
export function ProfileBody({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useDevice();
  const query = useAccountQuery();
  return (
    <ScrollBody onRefresh={query.refetch}>
      <QueryBoundary inline query={query} skeleton={<SkeletonList rowCount={1} />}>
        {(account) => <AccountCard account={account} />}
      </QueryBoundary>
      {children}
      <ThemeSection />
      <RemindersSection account={query.data} />
      <AccountSection />
      <View className="items-center gap-2 pb-2 pt-5">
        <Logo height={22} />
        <Text variant="footnote" tone="muted">
          {t('profile.version', { version: appVersion })}
        </Text>
      </View>
    </ScrollBody>
  );
}
