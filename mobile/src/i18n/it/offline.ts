export const offline = {
  banner: 'Offline',
  refreshFailed: 'Errore del server',
  dataAge: 'dati aggiornati {{age}}',
  queuedColumns_one: '{{count}} colonna in attesa',
  queuedColumns_other: '{{count}} colonne in attesa',
  connectionRequired: 'Serve una connessione. Riprova quando sei di nuovo online.',
  noData: {
    title: 'Sei offline',
    message: 'Questi dati non sono ancora sul telefono. Compariranno appena torna la connessione.',
  },
} as const;
