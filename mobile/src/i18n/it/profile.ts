export const profile = {
  name: {
    edit: 'Modifica il nome',
    saved: 'Nome aggiornato',
  },
  switchLeague: 'Cambia lega',
  leave: {
    action: 'Lascia la lega',
    title: 'Lasciare «{{name}}»?',
    message:
      'Non riceverai più le schedine e perderai le colonne di quelle ancora aperte. I tuoi punti restano in classifica, e potrai rientrare con il codice di invito.',
    success: 'Hai lasciato «{{name}}»',
  },
  leagueDeletion: {
    action: 'Elimina la lega',
    title: 'Eliminare «{{name}}»?',
    message:
      'Nella lega ci sei solo tu. Schedine, colonne, classifiche e coppe di tutte le stagioni andranno perse per sempre.',
    success: 'Hai eliminato «{{name}}»',
  },
  theme: {
    title: 'Tema',
    system: 'Sistema',
    light: 'Chiaro',
    dark: 'Scuro',
    savedLocally: 'Tema cambiato solo su questo telefono',
  },
  reminders: {
    title: 'Promemoria',
    mailOnPublish: {
      label: 'Email per ogni nuova schedina',
      hint: 'Appena viene pubblicata',
    },
    mailBeforeDeadline: {
      label: 'Email prima della chiusura',
      hint: 'Solo se manca la tua colonna',
    },
  },
  account: 'Account',
  password: {
    action: 'Cambia password',
    message: 'Sugli altri telefoni dovrai accedere di nuovo.',
    current: 'Password attuale',
  },
  signOut: {
    action: 'Esci',
    title: 'Uscire senza inviare?',
    message_one:
      'Una tua colonna aspetta la connessione. Se esci ora viene cancellata e non conta.',
    message_other:
      '{{count}} tue colonne aspettano la connessione. Se esci ora vengono cancellate e non contano.',
    confirm: 'Esci comunque',
  },
  deletion: {
    action: 'Elimina account',
    title: 'Eliminare l’account?',
    message:
      'Nome, email e password vengono cancellati per sempre. Esci da tutte le leghe e dalle classifiche; le colonne già giocate restano come «Ex giocatore». Una lega che organizzi solo tu passa a chi ne fa parte da più tempo; se non resta nessuno, viene eliminata.',
    confirm: 'Elimina per sempre',
    success: 'Account eliminato',
  },
  version: 'Tredici · versione {{version}}',
} as const;
