export const shell = {
  manageLeague: 'Gestione lega',
  goBack: 'Torna indietro',
  membershipLost: 'Non fai più parte di questa lega.',
  loadFailed: 'Caricamento non riuscito',
  noAccess: 'Accesso non consentito',
  notFound: 'Contenuto non trovato',
  crash: {
    title: 'Qualcosa è andato storto',
    message: 'I tuoi pronostici sono salvati sul telefono. Riprova ad aprire la schermata.',
  },
} as const;
