export const rules = {
  title: 'Regolamento',
  signs: {
    title: 'Un segno per partita',
    '1': 'Vince chi gioca in casa',
    X: 'Finisce in pareggio',
    '2': 'Vince chi gioca fuori',
  },
  points: {
    title: 'Punti',
    text: 'Ogni pronostico indovinato vale 1 punto. Una partita nulla non dà punti a nessuno; una rinviata conta quando arriva il suo risultato. La classifica cambia quando l’organizzatore conferma i risultati.',
  },
  deadline: {
    title: 'Chiusura',
    text: 'Puoi inviare e cambiare la colonna fino alla chiusura: conta quando arriva, non quando la compili. Prima di allora nessuno vede i tuoi pronostici, nemmeno l’organizzatore.',
  },
  carryOver: {
    title: 'Colonna riportata',
    text: 'Se non invii in tempo, vale la tua ultima colonna della stessa categoria e stagione, segno per segno nello stesso ordine. Le partite in più restano vuote. Senza una colonna precedente fai 0 punti.',
  },
  ties: {
    title: 'Pari merito',
    text: 'A parità di punti sta davanti chi ha inviato più colonne in tempo. Se sono pari anche quelle, la posizione è condivisa.',
  },
  cups: {
    title: 'Coppe',
    text: 'I primi della classifica si sfidano uno contro uno, con la stessa colonna del campionato. Nei gironi la vittoria vale 3 punti, il pareggio 1 punto. Nel tabellone, a parità di punti passa chi è più in alto in classifica.',
  },
} as const;
