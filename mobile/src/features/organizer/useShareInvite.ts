import { buildInviteText } from '@/features/leagues/inviteText';
import { useShareText } from '@/features/sharing/useShareText';
import { useCurrentLeague } from '@/features/shell';

export function useShareInvite(inviteCode: string): () => void {
  const shareText = useShareText();
  const leagueName = useCurrentLeague().name;
  return () => shareText(buildInviteText(leagueName, inviteCode));
}
