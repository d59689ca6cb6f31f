import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, SkeletonList } from '@/components';
import { QueryBoundary } from '@/features/shell';

import { MemberList } from './MemberList';
import { useMembersQuery } from './queries';

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useMembersQuery();
  return (
    <Screen header={<ScreenHeader title={t('members.title')} fallbackHref="/organizer" />}>
      <QueryBoundary query={query} skeleton={<SkeletonList withBanner />}>
        {(members) => <MemberList members={members} onRefresh={query.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}
