/** One message for each ErrorCode of the server. */
export const errors = {
  unknown: 'Qualcosa è andato storto. Riprova.',

  body_too_large: 'Il contenuto è troppo lungo. Accorcialo e riprova.',
  database_unavailable: 'Il servizio non è disponibile. Riprova tra poco.',
  internal_error: 'Il server ha avuto un problema. Riprova tra poco.',
  invalid_input: 'Un dato non è valido. Controlla e riprova.',
  invalid_reference: 'Una voce che hai scelto non esiste più. Scegline un’altra.',
  not_found: 'Questo contenuto non esiste più.',
  too_many_attempts: 'Troppi tentativi. Riprova tra un quarto d’ora.',
  unauthenticated: 'La sessione è scaduta. Accedi di nuovo.',

  code_daily_limit_reached: 'Hai chiesto troppi codici. Riprova domani.',
  code_requested_too_soon: 'Aspetta un minuto prima di chiedere un altro codice.',
  invalid_code: 'Il codice è sbagliato o scaduto.',
  invalid_credentials: 'Email o password non corrette.',
  mail_unavailable: 'Non riusciamo a inviare l’email. Riprova tra poco.',
  wrong_password: 'La password attuale non è corretta.',

  invalid_invite_code: 'Codice non valido',
  last_organizer: 'La lega ha bisogno di un organizzatore: prima nominane un altro.',
  league_has_members: 'Nella lega ci sono altri giocatori: non si può eliminare.',
  league_limit_reached: 'Si può partecipare al massimo a 50 leghe.',
  member_inactive: 'Questo giocatore non è più attivo nella lega.',
  member_left: 'Questo giocatore ha lasciato la lega: può rientrare con il codice di invito.',
  member_limit_reached: 'La lega è al completo: ha già 1.000 partecipanti.',
  member_removed: 'Non fai più parte di questa lega: solo un organizzatore può riammetterti.',
  not_a_member: 'Non fai parte di questa lega.',
  not_an_organizer: 'Solo gli organizzatori possono gestire la lega.',

  category_in_use: 'La categoria è usata da una schedina o da una coppa e non si può eliminare.',
  category_limit_reached: 'Una lega può avere al massimo 50 categorie.',
  duplicate_category: 'C’è già una categoria con questo nome.',
  duplicate_team: 'C’è già una squadra con questo nome.',
  team_in_use: 'La squadra è usata in una partita e non si può eliminare.',
  team_limit_reached: 'Una lega può avere al massimo 500 squadre.',

  column_outdated: 'Hai inviato una colonna più recente da un altro telefono: vale quella.',
  coupon_has_columns: 'È già arrivata una colonna: le partite non si possono più cambiare.',
  coupon_not_closed: 'La schedina non è ancora chiusa.',
  coupon_not_draft: 'La schedina è già stata pubblicata.',
  coupon_not_open: 'La schedina non è più aperta.',
  coupon_not_visible:
    'La schedina è stata ritirata, oppure è uscita prima del tuo ingresso nella lega.',
  coupon_scored: 'I risultati sono già stati confermati.',
  deadline_passed: 'Tempo scaduto: la schedina è già chiusa.',
  deadline_too_soon: 'La chiusura deve essere tra almeno 15 minuti.',
  duplicate_matchday: 'Questa giornata esiste già nella categoria.',
  invalid_picks: 'Le partite sono cambiate: compila di nuovo la colonna.',
  invalid_results: 'Serve un risultato per ogni partita.',
  picks_hidden: 'Visibile dopo la chiusura',
  same_teams: 'Scegli due squadre diverse.',

  fixture_source_unavailable: 'Il calendario non risponde. Riprova, oppure incolla un elenco.',

  cup_limit_reached: 'Una stagione può avere al massimo 50 coppe.',
  cup_started: 'La coppa è iniziata: le regole non cambiano più.',
  invalid_cup_rules: 'La formula della coppa non è valida.',

  season_has_cup_under_way:
    'C’è ancora una coppa in corso: aspetta la finale, oppure elimina la coppa.',
  season_empty: 'La stagione non ha ancora nessuna giornata conclusa.',
  season_has_unscored_coupons: 'Prima conferma i risultati di tutte le schedine pubblicate.',
} as const;
