import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Category } from '@/api';

import { type Standings, useStandingsQuery } from './queries';

export interface FilteredStandings {
  query: UseQueryResult<Standings>;
  categories: Category[];
  /** Undefined for the table of all categories. */
  selectedCategory: Category | undefined;
  selectCategory: (categoryId: string | undefined) => void;
}

export function useFilteredStandings(seasonId?: string): FilteredStandings {
  const [categoryId, selectCategory] = useState<string>();
  // Read from the unfiltered table, so the filter stays usable while a category loads or fails.
  const categories = useStandingsQuery({ seasonId }).data?.categories ?? [];
  const selectedCategory = categories.find(({ id }) => id === categoryId);
  const query = useStandingsQuery({ seasonId, categoryId: selectedCategory?.id });
  return { query, categories, selectedCategory, selectCategory };
}
