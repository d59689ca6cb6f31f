import { randomInt, randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { requireOrganizer, requireUser } from '../access';
import { type Handlers, HttpError } from '../routes';
import type { FakeLeague, FakePlayer, FakeState } from '../state';

const INVITE_CODE_ALPHABET = '34679ACDEFGHJKMNPQRTUVWXY';

function generateInviteCode(): string {
  return Array.from(
    { length: 6 },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

function buildManagedView({ id, name, inviteCode }: FakeLeague): Schemas['ManagedLeagueView'] {
  return { id, name, inviteCode };
}

export function createLeague(state: FakeState, name: string): FakeLeague {
  const league = {
    id: randomUUID(),
    name,
    inviteCode: generateInviteCode(),
    teams: [],
    categories: [],
  };
  state.leagues.push(league);
  return league;
}

export function createPlayer(
  state: FakeState,
  fields: Partial<FakePlayer> & Pick<FakePlayer, 'leagueId' | 'userId'>,
): FakePlayer {
  const player: FakePlayer = {
    playerId: randomUUID(),
    role: 'player',
    active: true,
    removed: false,
    joinedAt: state.getTimestamp(),
    ...fields,
  };
  state.players.push(player);
  return player;
}

export function listActivePlayers(state: FakeState, leagueId: string): FakePlayer[] {
  return state.players.filter((player) => player.leagueId === leagueId && player.active);
}

function getLeagueByInviteCode(state: FakeState, typedCode: string): FakeLeague {
  const code = typedCode.toUpperCase().replace(/[^A-Z0-9]/g, '');
  const league = state.leagues.find(({ inviteCode }) => inviteCode === code);
  if (!league) throw new HttpError(404, 'invalid_invite_code', 'code');
  return league;
}

export const leagueHandlers: Handlers = {
  'POST /leagues': (request) => {
    const user = requireUser(request);
    const league = createLeague(request.state, request.body.name.trim());
    createPlayer(request.state, { leagueId: league.id, userId: user.id, role: 'organizer' });
    return buildManagedView(league);
  },

  'POST /leagues/join/preview': (request) => {
    requireUser(request);
    const { id, name } = getLeagueByInviteCode(request.state, request.body.code);
    return { leagueName: name, memberCount: listActivePlayers(request.state, id).length };
  },

  'POST /leagues/join': (request) => {
    const { state, body } = request;
    const user = requireUser(request);
    const league = getLeagueByInviteCode(state, body.code);
    const player = state.players.find(
      ({ leagueId, userId }) => leagueId === league.id && userId === user.id,
    );
    if (player?.removed) throw new HttpError(403, 'member_removed', 'code');
    if (player) player.active = true;
    else createPlayer(state, { leagueId: league.id, userId: user.id });
    return { id: league.id, name: league.name };
  },

  'PATCH /leagues/{id}': (request) => {
    const { league } = requireOrganizer(request, request.params.id);
    league.name = request.body.name.trim();
    return buildManagedView(league);
  },

  'DELETE /leagues/{id}': (request) => {
    const { state, params } = request;
    const { league } = requireOrganizer(request, params.id);
    const players = listActivePlayers(state, league.id);
    if (players.length > 1) throw new HttpError(409, 'league_has_members');
    for (const player of players) player.active = false;
    state.leagues.splice(state.leagues.indexOf(league), 1);
  },

  'POST /leagues/{id}/invite-code': (request) => {
    const { league } = requireOrganizer(request, request.params.id);
    league.inviteCode = generateInviteCode();
    return buildManagedView(league);
  },
};
