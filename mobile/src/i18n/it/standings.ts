export const standings = {
  inactive: 'Non attivo',
  afterMatchdays_one: 'Dopo {{count}} giornata',
  afterMatchdays_other: 'Dopo {{count}} giornate',
  onTimeCount_one: '{{count}} colonna in tempo',
  onTimeCount_other: '{{count}} colonne in tempo',
  tieBreak: 'A parità di punti sta davanti chi ha inviato più colonne in tempo.',
  filter: { label: 'Categoria', all: 'Generale' },
  position: {
    title: 'La tua posizione',
    onPodium: 'Sul podio',
    podiumGap_one: '{{count}} punto al podio',
    podiumGap_other: '{{count}} punti al podio',
    above: { label: 'Subito sopra: {{name}}, {{points}}', none: 'Nessuno davanti' },
    below: { label: 'Subito sotto: {{name}}, {{points}}', none: 'Nessuno dietro' },
  },
  podium: {
    gold: 'Oro: {{name}}, {{points}}',
    silver: 'Argento: {{name}}, {{points}}',
    bronze: 'Bronzo: {{name}}, {{points}}',
    alsoTied: 'Al {{rank}}° posto anche {{names}}',
  },
  rankChange: {
    up_one: 'sale di {{count}} posizione',
    up_other: 'sale di {{count}} posizioni',
    down_one: 'scende di {{count}} posizione',
    down_other: 'scende di {{count}} posizioni',
  },
  unranked: {
    title: 'Si parte da zero',
    message: 'Podio e posizioni arrivano con i risultati della prima giornata.',
  },
  share: { title: 'Condividi la classifica', fileName: 'classifica.png' },
} as const;
