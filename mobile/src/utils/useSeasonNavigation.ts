import { router, useLocalSearchParams } from 'expo-router';

interface SeasonNavigation {
  isPastSeason: boolean;
  openPlayer: (playerId: string) => void;
  openMatchday: (couponId: string) => void;
}

/** Passes on the route's `seasonId`, so that browsing a past season stays in that season. */
export function useSeasonNavigation(): SeasonNavigation {
  const { seasonId } = useLocalSearchParams<{ seasonId?: string }>();
  return {
    isPastSeason: seasonId !== undefined,
    openPlayer: (playerId) =>
      router.push({ pathname: '/players/[playerId]', params: { playerId, seasonId } }),
    openMatchday: (couponId) =>
      router.push({ pathname: '/matchdays/[couponId]', params: { couponId, seasonId } }),
  };
}
