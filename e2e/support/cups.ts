import type { Schemas } from '@/api/types';

import { parseResponse } from './apiClient';
import type { LeagueDriver } from './LeagueDriver';

type CupOptions = Pick<Schemas['CupInput'], 'groupCount' | 'groupSize'> &
  Partial<Schemas['CupInput']>;

/** By default the cup admits after matchday 1, and two players of each group qualify. */
export async function createCup(
  league: LeagueDriver,
  options: CupOptions,
): Promise<Schemas['CupView']> {
  const body = {
    leagueId: league.id,
    categoryId: league.categoryId,
    name: 'Coppa d’inverno',
    admitAfterMatchday: 1,
    admitTopN: options.groupCount * options.groupSize,
    qualifiersPerGroup: 2,
    ...options,
  };
  return parseResponse(league.organizer.client.POST('/cups', { body }));
}
