import { router } from 'expo-router';

/** Opens the player's page for `seasonId`, by default the current season. */
export function openPlayer(playerId: string, seasonId?: string): void {
  router.push({ pathname: '/players/[playerId]', params: { playerId, seasonId } });
}
