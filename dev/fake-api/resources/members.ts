import type { Schemas } from '@/api/types';

import { requireById, requireFound, requireMember, requireOrganizer } from '../access';
import { type Handlers, HttpError } from '../routes';
import type { FakePlayer, FakeState } from '../state';
import { listActivePlayers } from './leagues';

/** `carriedOverStreak` is derived data: a test that needs one stubs the route. */
function buildMemberView(state: FakeState, player: FakePlayer): Schemas['MemberView'] {
  const { playerId, role, active, removed, joinedAt } = player;
  const { displayName } = requireById(state.users, player.userId);
  return { playerId, displayName, role, active, removed, joinedAt, carriedOverStreak: 0 };
}

function demotePlayer(state: FakeState, player: FakePlayer): void {
  const hasOtherOrganizer = listActivePlayers(state, player.leagueId).some(
    (other) => other !== player && other.role === 'organizer',
  );
  if (!hasOtherOrganizer) throw new HttpError(409, 'last_organizer');
  player.role = 'player';
}

export const memberHandlers: Handlers = {
  'GET /members': (request) => {
    const { league } = requireOrganizer(request, request.params.leagueId);
    return request.state.players
      .filter(({ leagueId }) => leagueId === league.id)
      .map((player) => buildMemberView(request.state, player))
      .sort(
        (first, second) =>
          Number(second.active) - Number(first.active) ||
          first.displayName.localeCompare(second.displayName, 'it'),
      );
  },

  'PATCH /members/{playerId}': (request) => {
    const { state, params } = request;
    const { role, active } = request.body;
    const player = requireFound(state.players.find(({ playerId }) => playerId === params.playerId));
    requireOrganizer(request, player.leagueId);
    if (active && !player.active && !player.removed) throw new HttpError(409, 'member_left');
    if (role === 'organizer' && !(active ?? player.active))
      throw new HttpError(409, 'member_inactive');

    if (role === 'organizer') player.role = role;
    if (role === 'player' || active === false) demotePlayer(state, player);
    if (typeof active === 'boolean') Object.assign(player, { active, removed: !active });
    return buildMemberView(state, player);
  },

  'POST /leagues/{id}/leave': (request) => {
    const { player } = requireMember(request, request.params.id);
    demotePlayer(request.state, player);
    player.active = false;
  },
};
