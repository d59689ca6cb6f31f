export const reminders = {
  channelName: 'Promemoria delle schedine',
  notification: {
    title: '{{leagueName}} · Giornata {{matchday}}',
    notSubmitted: 'La schedina chiude alle {{time}} e manca la tua colonna.',
    queued: 'La tua colonna non è ancora arrivata: apri l’app online prima delle {{time}}.',
  },
  switch: {
    label: 'Notifica prima della chiusura',
    hint: 'Due ore prima, se manca la tua colonna',
    blockedHint: 'Consenti le notifiche nelle impostazioni del telefono',
  },
} as const;
