import { router } from 'expo-router';

/** `seasonId` is omitted for the current season. */
export function openCup(cupId: string, seasonId?: string): void {
  router.push({ pathname: '/cup/[cupId]', params: { cupId, seasonId } });
}

export function openTie(cupId: string, tieNo: number): void {
  router.push({ pathname: '/cup/[cupId]/ties/[tieNo]', params: { cupId, tieNo } });
}

export function openNewCup(): void {
  router.push('/organizer/cups/new');
}

export function openCupEditor(cupId: string): void {
  router.push({ pathname: '/organizer/cups/[cupId]', params: { cupId } });
}
