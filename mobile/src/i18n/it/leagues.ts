export const leagues = {
  title: 'Le tue leghe',
  empty: {
    title: 'Ancora nessuna lega: inserisci un codice di invito',
    message: 'Chiedilo a chi organizza, oppure crea tu una lega e invita gli amici.',
  },
  status: {
    toPlay: 'Da giocare · chiude {{deadline}}',
    queued: 'Colonna in attesa di invio',
    submitted_one: 'Colonna inviata',
    submitted_other: 'Colonne inviate',
    noOpenCoupon: 'Nessuna schedina aperta',
  },
  join: {
    title: 'Entra con un codice',
    message: 'Scrivi o incolla il codice che ti ha mandato l’organizzatore.',
    code: 'Codice di invito',
    codeLength: 'Il codice ha {{length}} caratteri.',
    submit: 'Entra nella lega',
    success: 'Ora giochi in «{{name}}»',
  },
  invite: {
    title: 'Invito',
    heading: 'Una lega ti aspetta',
    expired: {
      title: 'Questo invito non è più valido',
      message: 'Chiedi il nuovo codice a chi organizza e scrivilo qui sotto.',
    },
    members_one: 'C’è già {{count}} giocatore: entra e gioca dalla prossima schedina.',
    members_other: 'Ci sono già {{count}} giocatori: entra e gioca dalla prossima schedina.',
    message: 'Il codice è già inserito: entra e gioca dalla prossima schedina.',
  },
  inviteText:
    'Gioca la schedina con noi in «{{leagueName}}»!\nApri il link: {{link}}\nOppure inserisci nell’app Tredici questo codice: {{inviteCode}}',
  create: {
    title: 'Crea una lega',
    message: 'La organizzi tu: inviti gli amici, prepari le schedine e giochi con loro.',
    name: 'Nome della lega',
    namePlaceholder: 'Es. Amici del calcetto',
    submit: 'Crea la lega',
  },
} as const;
