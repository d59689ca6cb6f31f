import { randomUUID } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/api/schema.generated';
import type { Column, Coupon, ErrorResponse, Schemas, Sign } from '@/api/types';

import { TEST_PASSWORD } from '../factories';
import type { Backend } from './backends';

export const DEADLINE_LEAD_SECONDS = 3600;

interface Result<Data> {
  data?: Data;
  error?: ErrorResponse;
  response: Response;
}

export interface ContractLeague {
  leagueId: string;
  inviteCode: string;
  categoryId: string;
  organizer: Client<paths>;
  player: Client<paths>;
}

/** Summarizes a response as "200", "403 not_a_member" or "409 duplicate_team name". */
export function describeOutcome({ response, error }: Result<unknown>): string {
  return [response.status, error?.code, error?.field].filter(Boolean).join(' ');
}

export function requireData<Data>(result: Result<Data>): Data {
  if (result.data === undefined) throw new Error(`Request failed: ${describeOutcome(result)}`);
  return result.data;
}

export function connectClient({ url, fetch }: Backend, token?: string): Client<paths> {
  return createClient<paths>({
    baseUrl: url,
    fetch,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

export function buildSignup(): Schemas['SignupInput'] {
  return { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD, displayName: 'Anna' };
}

export async function signUp(backend: Backend, signup = buildSignup()): Promise<Client<paths>> {
  const client = connectClient(backend);
  const { email } = signup;
  await client.POST('/auth/signup', { body: signup });
  await client.POST('/auth/confirm', {
    body: { email, code: await backend.readMailedCode(email) },
  });
  return connectClient(
    backend,
    requireData(await client.POST('/auth/login', { body: signup })).token,
  );
}

export async function createLeague(backend: Backend): Promise<ContractLeague> {
  const [organizer, player] = await Promise.all([signUp(backend), signUp(backend)]);
  const { id: leagueId, inviteCode } = requireData(
    await organizer.POST('/leagues', { body: { name: 'Bar dello Sport' } }),
  );
  await player.POST('/leagues/join', { body: { code: inviteCode } });
  const category = requireData(
    await organizer.POST('/categories', { body: { leagueId, name: 'Serie A' } }),
  );
  return { leagueId, inviteCode, categoryId: category.id, organizer, player };
}

/** Creates a draft with the matches Inter – Milan and Roma – Lazio. */
export async function createDraft(
  { organizer, leagueId, categoryId }: ContractLeague,
  { matchday = 1, leadSeconds = DEADLINE_LEAD_SECONDS } = {},
): Promise<Result<Coupon>> {
  const { response } = await organizer.GET('/health');
  const serverTime = Date.parse(response.headers.get('X-Server-Time') ?? '');
  const deadline = new Date(serverTime + leadSeconds * 1000).toISOString();
  const matches = [
    { homeTeamName: 'Inter', awayTeamName: 'Milan' },
    { homeTeamName: 'Roma', awayTeamName: 'Lazio' },
  ];
  return organizer.POST('/coupons', {
    body: { leagueId, categoryId, matchday, deadline, matches },
  });
}

export function buildIdParams({ id }: { id: string }): { path: { id: string } } {
  return { path: { id } };
}

export async function publishCoupon(league: ContractLeague, matchday = 1): Promise<Coupon> {
  const params = buildIdParams(requireData(await createDraft(league, { matchday })));
  return requireData(await league.organizer.POST('/coupons/{id}/publish', { params }));
}

export function submitColumn(
  client: Client<paths>,
  coupon: Coupon,
  signs: Sign[],
  editedAt?: string,
): Promise<Result<Column>> {
  const picks = signs.map((sign, index) => ({ matchId: coupon.matches[index]?.id ?? '', sign }));
  return client.PUT('/coupons/{id}/column', {
    params: buildIdParams(coupon),
    body: { picks, editedAt },
  });
}
