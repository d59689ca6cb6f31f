import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/api';
import { ListCard, ListRow, SkeletonList, TextEditSheet } from '@/components';
import { InviteCode } from '@/features/organizer/InviteCode';
import { useOrganizerDashboardQuery } from '@/features/organizer/queries';
import { QueryBoundary, useCurrentLeague } from '@/features/shell';
import { nameSchema } from '@/utils/nameSchema';

import { useRenameLeagueMutation } from './queries';
import { RegenerateCodeDialog } from './RegenerateCodeDialog';

/** The league's invite code and name, with the actions that change them. */
export function LeagueSettingsCard(): ReactElement {
  const { t } = useTranslation();
  const leagueName = useCurrentLeague().name;
  const dashboardQuery = useOrganizerDashboardQuery();
  const renameLeagueMutation = useRenameLeagueMutation();
  const [overlay, setOverlay] = useState<'regenerate' | 'rename' | null>(null);
  return (
    <QueryBoundary inline query={dashboardQuery} skeleton={<SkeletonList rowCount={3} />}>
      {({ inviteCode }) => (
        <>
          <ListCard>
            <View className="px-4 py-3">
              <InviteCode inviteCode={inviteCode} />
            </View>
            <ListRow
              icon="refresh-outline"
              title={t('members.regenerate.action')}
              onPress={() => setOverlay('regenerate')}
            />
            <ListRow
              icon="create-outline"
              title={t('members.rename.action')}
              subtitle={leagueName}
              onPress={() => setOverlay('rename')}
            />
          </ListCard>
          {overlay === 'regenerate' && (
            <RegenerateCodeDialog inviteCode={inviteCode} onClose={() => setOverlay(null)} />
          )}
          <TextEditSheet
            visible={overlay === 'rename'}
            title={t('members.rename.action')}
            field={{ label: t('members.rename.label') }}
            initialValue={leagueName}
            schema={nameSchema}
            onSubmit={renameLeagueMutation.mutateAsync}
            getErrorMessage={getErrorMessage}
            onClose={() => setOverlay(null)}
          />
        </>
      )}
    </QueryBoundary>
  );
}
