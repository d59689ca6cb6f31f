import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScreenHeader, UnderlineTabs } from '@/components';
import { ArchiveBody } from '@/features/archive/ArchiveBody';
import { useCurrentLeague } from '@/features/shell';
import { ShareStandingsSheet } from '@/features/standings/ShareStandingsSheet';
import { StandingsBody } from '@/features/standings/StandingsBody';
import { useFilteredStandings } from '@/features/standings/useFilteredStandings';

import { useSeasonsQuery } from './queries';

type Section = 'standings' | 'matchdays';

function ExportButton({ seasonId }: { seasonId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon="download-outline"
      label={t('seasons.export')}
      onPress={() => router.push({ pathname: '/organizer/export', params: { seasonId } })}
    />
  );
}

function NoMatchdays(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="albums-outline"
      title={t('seasons.noMatchdays.title')}
      message={t('seasons.noMatchdays.message')}
    />
  );
}

export function SeasonScreen(): ReactElement {
  const { t } = useTranslation();
  const { seasonId } = useLocalSearchParams<{ seasonId: string }>();
  const isOrganizer = useCurrentLeague().role === 'organizer';
  const season = useSeasonsQuery().data?.past.find(({ id }) => id === seasonId);
  const standings = useFilteredStandings(seasonId);
  const [section, setSection] = useState<Section>('standings');
  const [isShareSheetVisible, setIsShareSheetVisible] = useState(false);
  const header = (
    <>
      <ScreenHeader
        title={season ? t('seasons.namedTitle', { name: season.name }) : t('seasons.title')}
        fallbackHref="/hall-of-fame"
        action={
          standings.query.data && {
            icon: 'share-outline',
            label: t('standings.share.title'),
            onPress: () => setIsShareSheetVisible(true),
          }
        }
      />
      <UnderlineTabs<Section>
        label={t('seasons.sections.label')}
        options={[
          { value: 'standings', label: t('common.tabs.standings') },
          { value: 'matchdays', label: t('seasons.sections.matchdays') },
        ]}
        value={section}
        onChange={setSection}
      />
    </>
  );
  return (
    <Screen
      header={header}
      footer={isOrganizer && standings.query.data && <ExportButton seasonId={seasonId} />}
    >
      {section === 'standings' ? (
        <StandingsBody standings={standings} />
      ) : (
        <ArchiveBody seasonId={seasonId} emptyState={<NoMatchdays />} />
      )}
      <ShareStandingsSheet
        standings={standings}
        seasonName={season?.name}
        visible={isShareSheetVisible}
        onClose={() => setIsShareSheetVisible(false)}
      />
    </Screen>
  );
}
