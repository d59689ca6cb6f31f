export const csvExports = {
  title: 'Esporta',
  seasonLabel: 'Stagione',
  hint: 'File CSV da salvare o inviare, pronti per Excel, Numbers e Fogli Google.',
  standings: {
    title: 'Classifica',
    description: 'Posizione, nome e punti',
  },
  scores: {
    title: 'Punteggi',
    description: 'Colonne e punti per giornata',
  },
  coupons: {
    title: 'Schedine',
    description: 'Partite, chiusure e risultati',
  },
} as const;
