import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BannerCard,
  FilterChips,
  Screen,
  ScreenHeader,
  ScrollBody,
  SkeletonList,
  Text,
} from '@/components';
import { useSeasonsQuery } from '@/features/seasons/queries';
import { QueryBoundary } from '@/features/shell';

import { ExportList } from './ExportList';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ seasonId?: string }>();
  const [selectedSeasonId, setSelectedSeasonId] = useState(params.seasonId);
  const query = useSeasonsQuery();
  return (
    <Screen header={<ScreenHeader title={t('exports.title')} fallbackHref="/organizer" />}>
      <QueryBoundary query={query} skeleton={<SkeletonList withBanner rowCount={3} />}>
        {({ current, past }) => {
          const season = past.find(({ id }) => id === selectedSeasonId) ?? current;
          return (
            <ScrollBody>
              {past.length > 0 && (
                <FilterChips
                  label={t('exports.seasonLabel')}
                  options={[current, ...past].map(({ id, name }) => ({ value: id, label: name }))}
                  value={season.id}
                  onChange={setSelectedSeasonId}
                />
              )}
              <BannerCard>
                <Text variant="overline">{t('exports.seasonLabel')}</Text>
                <Text variant="title">{season.name}</Text>
                <Text variant="caption" tone="muted">
                  {t('exports.hint')}
                </Text>
              </BannerCard>
              <ExportList seasonId={season.id} />
            </ScrollBody>
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
