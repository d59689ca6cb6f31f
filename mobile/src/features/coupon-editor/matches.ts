import type { Match, Team } from '@/api';
import { i18n } from '@/i18n';

import type { FixtureTeam, Fixture, MatchInput } from './types';

export const MAX_MATCH_COUNT = 20;

export function toFixtureTeam(team: Team): FixtureTeam {
  const { id, name, primaryColor, secondaryColor } = team;
  return { teamId: id, name, primaryColor, secondaryColor };
}

export function toFixture({ homeTeam, awayTeam, externalId }: Match): Fixture {
  return { home: toFixtureTeam(homeTeam), away: toFixtureTeam(awayTeam), externalId };
}

/** The server creates a team that has a name and no id. */
export function toMatchInput({ home, away, externalId }: Fixture): MatchInput {
  return {
    homeTeamId: home.teamId,
    homeTeamName: home.name,
    awayTeamId: away.teamId,
    awayTeamName: away.name,
    externalId,
  };
}

export function formatFixture({ home, away }: Fixture): string {
  return i18n.t('common.match', { home: home.name, away: away.name });
}

/** Compares names, because a pasted team has no id until the coupon is saved. */
export function isSameTeam(first: { name: string }, second: { name: string }): boolean {
  return first.name.toLowerCase() === second.name.toLowerCase();
}

export function isSameMatch(first: Fixture, second: Fixture): boolean {
  return isSameTeam(first.home, second.home) && isSameTeam(first.away, second.away);
}

export function isSameMatchList(first: Fixture[], second: Fixture[]): boolean {
  return first.map(formatFixture).join('\n') === second.map(formatFixture).join('\n');
}

export function countTeamMatches(matches: Fixture[], team: { name: string }): number {
  return matches.filter(({ home, away }) => isSameTeam(home, team) || isSameTeam(away, team))
    .length;
}

function listTeamNames(matches: Fixture[], predicate: (team: FixtureTeam) => boolean): string[] {
  const teams = matches.flatMap(({ home, away }) => [home, away]).filter(predicate);
  return [...new Set(teams.map((team) => team.name))];
}

export function listRepeatedTeamNames(matches: Fixture[]): string[] {
  return listTeamNames(matches, (team) => countTeamMatches(matches, team) > 1);
}

export function listNewTeamNames(matches: Fixture[]): string[] {
  return listTeamNames(matches, (team) => team.teamId === null);
}

export function replaceMatch(
  matches: Fixture[],
  index: number,
  ...replacements: Fixture[]
): Fixture[] {
  return [...matches.slice(0, index), ...replacements, ...matches.slice(index + 1)];
}

export function moveMatch(matches: Fixture[], fromIndex: number, toIndex: number): Fixture[] {
  const reordered = [...matches];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}
