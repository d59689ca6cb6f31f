export const players = {
  title: 'Giocatore',
  unranked: 'Non ancora in classifica',
  inactive: 'Non fa più parte della lega',
  statistics: {
    hitRate: 'indovinati',
    bestPoints: 'record',
    matchdaysWon_one: 'giornata vinta',
    matchdaysWon_other: 'giornate vinte',
  },
  chart: {
    title: 'Posizione',
    you: 'Tu',
    matchday: 'G{{matchday}}',
  },
  columns: {
    title: 'Colonne',
    hidden: 'Visibile dopo la chiusura',
    empty: 'Le colonne compariranno qui a partire dalla prossima schedina.',
  },
} as const;
