import { randomUUID } from 'node:crypto';

import type { Schemas, Team } from '@/api/types';

import { requireById, requireFound, requireMember, requireOrganizer } from '../access';
import { type Handlers, HttpError, type RequestContext } from '../routes';
import type { FakeLeague, FakeState } from '../state';
import { findByName, sortByName } from './names';

export function findOrCreateTeam(league: FakeLeague, name: string): Team {
  const existingTeam = findByName(league.teams, name);
  if (existingTeam) return existingTeam;
  const team = {
    id: randomUUID(),
    name: name.trim(),
    primaryColor: '#1D4ED8',
    secondaryColor: '#FFFFFF',
  };
  league.teams.push(team);
  return team;
}

function countMatches(state: FakeState, team: Team): number {
  return state.coupons
    .flatMap(({ matches }) => matches)
    .filter(({ homeTeam, awayTeam }) => homeTeam === team || awayTeam === team).length;
}

export function listTeams(state: FakeState, league: FakeLeague): Schemas['TeamListItem'][] {
  return sortByName(league.teams).map((team) => ({
    ...team,
    matchCount: countMatches(state, team),
  }));
}

function requireManagedTeam(
  context: RequestContext,
  teamId: string,
): { league: FakeLeague; team: Team } {
  const league = requireFound(
    context.state.leagues.find(({ teams }) => teams.some(({ id }) => id === teamId)),
  );
  requireOrganizer(context, league.id);
  return { league, team: requireById(league.teams, teamId) };
}

function checkUniqueName(league: FakeLeague, name: string, renamedTeam?: Team): void {
  const team = findByName(league.teams, name);
  if (team && team !== renamedTeam) throw new HttpError(409, 'duplicate_team', 'name');
}

export const teamHandlers: Handlers = {
  'GET /teams': (request) =>
    listTeams(request.state, requireMember(request, request.params.leagueId).league),

  'POST /teams': (request) => {
    const { league } = requireOrganizer(request, request.body.leagueId);
    checkUniqueName(league, request.body.name);
    return findOrCreateTeam(league, request.body.name);
  },

  'PATCH /teams/{id}': (request) => {
    const { league, team } = requireManagedTeam(request, request.params.id);
    checkUniqueName(league, request.body.name ?? team.name, team);
    return Object.assign(team, request.body);
  },

  'DELETE /teams/{id}': (request) => {
    const { league, team } = requireManagedTeam(request, request.params.id);
    if (countMatches(request.state, team) > 0) throw new HttpError(409, 'team_in_use');
    league.teams = league.teams.filter((other) => other !== team);
  },
};
