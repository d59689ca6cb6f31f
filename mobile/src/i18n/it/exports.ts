export const csvExports = {
  title: 'Esporta',
  seasonLabel: 'Stagione',
  hint: 'Ricevi un file CSV da salvare o da inviare. Si apre con Excel, Numbers e Fogli Google.',
  standings: {
    title: 'Classifica',
    description: 'Posizione, nome e punti di ogni giocatore',
  },
  scores: {
    title: 'Punteggi',
    description: 'Colonne e punti di tutte le giornate concluse',
  },
  coupons: {
    title: 'Schedine',
    description: 'Partite, chiusure e risultati di ogni giornata',
  },
} as const;
