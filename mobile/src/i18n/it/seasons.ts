export const seasons = {
  title: 'Stagione',
  namedTitle: 'Stagione {{name}}',
  sections: { label: 'Sezioni della stagione', matchdays: 'Giornate' },
  export: 'Esporta la stagione',
  noMatchdays: {
    title: 'Nessuna giornata da mostrare',
    message: 'Le schedine di questa stagione sono uscite prima del tuo ingresso nella lega.',
  },
  hallOfFame: {
    title: 'Albo d’oro',
    openSeason: 'Classifica e giornate',
    empty: {
      title: 'Ancora nessun campione',
      message: 'Quando la stagione «{{name}}» finisce, podio e vincitori delle coppe restano qui.',
      action: 'Vai alla classifica',
    },
  },
  create: {
    title: 'Nuova stagione',
    name: 'Nome della nuova stagione',
    submit: 'Inizia la nuova stagione',
    started: 'La nuova stagione è iniziata',
    blocked: {
      title: 'Non puoi ancora iniziarla',
      openCoupons: 'Vai alle schedine',
      openCups: 'Vai alle coppe',
    },
    kept: {
      title: 'Cosa resta',
      members: 'Partecipanti e codice di invito',
      teams: 'Squadre, categorie, bozze e coppe in preparazione',
      season: 'La stagione «{{name}}», nell’Albo d’oro',
    },
    reset: {
      title: 'Cosa riparte da zero',
      points: 'Punti e classifica',
      matchdays: 'Numeri delle giornate',
      carryOver: 'Colonne riportate',
    },
    confirm: {
      title: 'Chiudere la stagione «{{name}}»?',
      message: 'Inizia «{{name}}» e tutti ripartono da zero punti. Non si può tornare indietro.',
      submit: 'Chiudi la stagione',
    },
  },
} as const;
