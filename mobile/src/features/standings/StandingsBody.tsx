import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChips, SkeletonList } from '@/components';
import { QueryBoundary } from '@/features/shell';

import { StandingsTable } from './StandingsTable';
import type { FilteredStandings } from './useFilteredStandings';

/** The body of a Screen: the category filter above the table. */
export function StandingsBody({ standings }: { standings: FilteredStandings }): ReactElement {
  const { t } = useTranslation();
  const { query, categories, selectedCategory, selectCategory } = standings;
  return (
    <>
      {categories.length > 1 && (
        <View className="px-4 pb-1 pt-2">
          <FilterChips
            label={t('standings.filter.label')}
            options={[
              { value: undefined, label: t('standings.filter.all') },
              ...categories.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={selectedCategory?.id}
            onChange={selectCategory}
          />
        </View>
      )}
      <QueryBoundary query={query} skeleton={<SkeletonList withBanner rowCount={8} />}>
        {(data) => <StandingsTable standings={data} onRefresh={query.refetch} />}
      </QueryBoundary>
    </>
  );
}
