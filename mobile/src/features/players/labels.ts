import type { Schemas } from '@/api';
import { i18n } from '@/i18n';
import { formatList } from '@/utils/text';

type PlayerReference = Schemas['PlayerReference'];

const MAX_NAME_COUNT = 2;

/** "Giulia Riva", "Luca Ferri (tu)", or "Ex giocatore" for a deleted account. */
export function formatPlayerName({ displayName }: PlayerReference, { isOwn = false } = {}): string {
  const name = displayName ?? i18n.t('common.formerPlayer');
  return isOwn ? `${name} ${i18n.t('common.you')}` : name;
}

/** "Giulia Riva e Marco Sala", or "Giulia Riva e altri 3". */
export function formatPlayerNames(players: PlayerReference[]): string {
  return formatList(
    players.map((player) => formatPlayerName(player)),
    MAX_NAME_COUNT,
  );
}
