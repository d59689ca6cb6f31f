export const sharing = {
  shareImage: 'Condividi l’immagine',
  failed: 'Non siamo riusciti a creare l’immagine. Riprova.',
  otherPlayers_one: 'e un altro giocatore',
  otherPlayers_other: 'e altri {{count}} giocatori',
} as const;
