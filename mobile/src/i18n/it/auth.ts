export const auth = {
  fields: {
    displayName: 'Nome',
    displayNameHint: 'È quello che gli amici vedono in classifica.',
    email: 'Email',
    password: 'Password',
    newPassword: 'Nuova password',
    newPasswordHint: 'Almeno {{min}} caratteri.',
    code: 'Codice di conferma',
  },
  validation: {
    displayNameLength: 'Il nome deve avere da {{min}} a {{max}} caratteri.',
    emailRequired: 'Scrivi la tua email.',
    emailInvalid: 'Scrivi un’email valida, come nome@esempio.it.',
    passwordRequired: 'Scrivi la password.',
    passwordTooShort: 'La password deve avere almeno {{min}} caratteri.',
    passwordTooLong:
      'La password è troppo lunga: al massimo {{max}} caratteri, meno se usi accenti o emoji.',
    codeLength: 'Il codice ha {{length}} cifre.',
  },
  signIn: {
    submit: 'Accedi',
    forgotPassword: 'Password dimenticata?',
    createAccount: 'Crea un account',
    motto: 'Niente soldi, niente quote. Si gioca per la gloria.',
    pendingInvite: 'Hai un invito: accedi o crea un account per entrare nella lega.',
  },
  signUp: {
    title: 'Nuovo account',
    heading: 'Scendi in campo',
    message: 'Con un solo account giochi in tutte le leghe dei tuoi amici.',
    submit: 'Crea account',
  },
  confirm: {
    title: 'Conferma email',
    heading: 'Controlla la posta',
    message: 'Abbiamo scritto a\n{{email}}\nIl codice vale 15 minuti.',
    signInNext: 'Account confermato: ora accedi',
    welcome: 'Ciao {{name}}, il tuo account è pronto',
  },
  forgotPassword: {
    title: 'Recupera l’accesso',
    heading: 'Password dimenticata?',
    message: 'Scrivi l’email del tuo account: ti mandiamo un codice per cambiare la password.',
    submit: 'Invia il codice',
  },
  resetPassword: {
    submit: 'Salva e accedi',
  },
  passwordChanged: 'Password aggiornata',
  resend: {
    hint: 'Non è arrivato? Guarda anche nello spam.',
    submit: 'Invia un nuovo codice',
    countdown_one: 'Nuovo codice tra {{count}} secondo',
    countdown_other: 'Nuovo codice tra {{count}} secondi',
    repeatSignup: 'Non è arrivato? Ripeti l’iscrizione',
    sent: 'Nuovo codice inviato',
  },
} as const;
