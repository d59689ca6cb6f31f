export const offline = {
  banner: 'Offline',
  refreshFailed: 'Errore del server',
  dataAge: 'dati aggiornati {{age}}',
  queuedColumns_one: '{{count}}\u00a0colonna\u00a0in\u00a0attesa',
  queuedColumns_other: '{{count}}\u00a0colonne\u00a0in\u00a0attesa',
  connectionRequired: 'Serve una connessione. Riprova quando sei di nuovo online.',
  noData: {
    title: 'Sei offline',
    message: 'Questi dati non sono ancora sul telefono. Compariranno appena torna la connessione.',
  },
} as const;
