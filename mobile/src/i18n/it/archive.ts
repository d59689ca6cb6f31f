export const archive = {
  matchdayTitle: 'Giornata',
  inProgress: 'In corso',
  noColumn: 'Nessuna colonna',
  notSubmitted: 'Non ancora inviata',
  open: 'Aperta',
  rankOfDay: '{{rank}}° di giornata',
  outOf: 'su {{matchCount}}',
  empty: {
    title: 'Ancora nessuna giornata',
    message: 'Quando una schedina chiude, qui trovi i tuoi punti e le colonne di tutti.',
  },
  summary: {
    best_one: 'Migliore di giornata',
    best_other: 'Migliori di giornata',
    leading: 'In testa',
    noPoints: 'Nessuno ha fatto punti',
    awaitingResults: 'In attesa dei risultati',
    provisional_one: 'Classifica provvisoria: {{count}} risultato su {{matchCount}}',
    provisional_other: 'Classifica provvisoria: {{count}} risultati su {{matchCount}}',
  },
  grid: {
    results: 'Risultati',
    received: 'Ricevuta',
    carriedOver: 'Riportata',
    noColumns: 'Nessuno ha giocato questa giornata.',
  },
  result: {
    pending: 'In attesa',
    short: { void: 'Nulla', postponed: 'Rinv.', pending: '–' },
  },
  column: { match: 'Partita', result: 'Esito', pick: 'Segno', openPlayer: 'Vedi le statistiche' },
  share: { title: 'Condividi la giornata', fileName: 'giornata-{{matchday}}.png' },
} as const;
