export const history = {
  title: 'Cronologia',
  loadMore: 'Mostra le attività precedenti',
  change: 'Prima: {{oldValue}}. Dopo: {{newValue}}.',
  empty: {
    title: 'Ancora nessuna attività',
    message:
      'Qui tutta la lega vede chi pubblica una schedina, sposta una chiusura o corregge un risultato.',
    action: 'Vai alla schedina',
  },
  // Each follows the name of the member who acted.
  events: {
    coupon_published: 'ha pubblicato la schedina',
    deadline_moved: 'ha spostato la chiusura',
    matches_changed: 'ha cambiato le partite',
    coupon_withdrawn: 'ha ritirato la schedina',
    results_confirmed: 'ha confermato i risultati',
    result_corrected: 'ha corretto un risultato',
    member_promoted: 'ha nominato {{subject}} organizzatore',
    member_demoted: 'ha tolto il ruolo di organizzatore a {{subject}}',
    member_removed: 'ha rimosso {{subject}} dalla lega',
    member_readmitted: 'ha riammesso {{subject}} nella lega',
    member_left: 'ha lasciato la lega',
    season_started: 'ha aperto la stagione «{{seasonName}}»',
  },
  selfDemotion: 'ha lasciato il ruolo di organizzatore',
  lateResult: 'ha inserito il risultato di una partita rinviata',
} as const;
