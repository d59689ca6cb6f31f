import { parseResponse } from './apiClient';
import type { ApiDriver, TestUser } from './ApiDriver';
import { LeagueDriver } from './LeagueDriver';

const LEAGUE_NAME = 'Bar dello Sport';
const CATEGORY_NAME = 'Serie A';
const SEEDED_ORGANIZER_EMAIL = 'luca@example.com';

function findByName<Item extends { name: string }>(items: Item[], name: string): Item {
  const item = items.find((candidate) => candidate.name === name);
  if (!item) throw new Error(`The seed has no item named "${name}".`);
  return item;
}

/** Creates a league with the category "Serie A". */
export async function createLeague(
  api: ApiDriver,
  organizer: TestUser,
  name = LEAGUE_NAME,
): Promise<LeagueDriver> {
  const league = await parseResponse(organizer.client.POST('/leagues', { body: { name } }));
  const body = { leagueId: league.id, name: CATEGORY_NAME };
  const category = await parseResponse(organizer.client.POST('/categories', { body }));
  return new LeagueDriver(api, organizer, { ...league, categoryId: category.id });
}

export async function loadSeededLeague(api: ApiDriver): Promise<LeagueDriver> {
  const organizer = await api.logIn(SEEDED_ORGANIZER_EMAIL);
  const { client } = organizer;
  const league = findByName(await parseResponse(client.GET('/leagues')), LEAGUE_NAME);
  const params = { query: { leagueId: league.id } };
  const { inviteCode } = await parseResponse(client.GET('/dashboards/organizer', { params }));
  const categories = await parseResponse(client.GET('/categories', { params }));
  const categoryId = findByName(categories, CATEGORY_NAME).id;
  return new LeagueDriver(api, organizer, { ...league, inviteCode, categoryId });
}
