import { useDevice } from '@/device';
import { buildInviteText } from '@/features/leagues/inviteText';
import { useCurrentLeague } from '@/features/shell';

export function useShareInvite(inviteCode: string): () => void {
  const { shareText } = useDevice();
  const leagueName = useCurrentLeague().name;
  return () => void shareText(buildInviteText(leagueName, inviteCode));
}
