import { router } from 'expo-router';

export function openCup(cupId: string): void {
  router.push({ pathname: '/cup/[cupId]', params: { cupId } });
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
