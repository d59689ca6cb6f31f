"""Words that tell a team name from other text, as `split_name_words` returns them."""


def _split_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


ACRONYMS = _split_words("ac afc as asd cf fc gs ii psg psv sc ss ssd us usd")

PARTICLES = _split_words("al d da de degli dei del dell della delle dello di e ed la sul")

TEAM_WORDS = ACRONYMS | _split_words(
    """
    academy amatori athletic atletico audace borussia city club deportivo dinamo femminile fortitudo
    futuro libertas lokomotiv next olympique oratorio polisportiva primavera pro racing real spartak
    sporting u17 u19 u20 u21 u23 under union unione united vigor virtus women
    """
)

CHAT_WORDS = _split_words(
    """
    abbasso abbiamo abbraccio adesso allora anche ancora andiamo attenzione auguri avete bene bravi
    bravo buon buona buonanotte buonasera buongiorno che chi ci ciao come cosa dai daje devo dopo
    dove ecco entro era fate forse forza grazie ha hai hanno ho ieri importante io ma mai manca
    mancano mandate me mi noi non nota occhio ok pareggia per perche perde perfetto pero piu poi
    promemoria puntuali quando questa queste questo raga ragazze ragazzi ricordate ricordatevi
    saluti scusate se sempre si siamo siete solo sono stato subito ti troppo tu tutti tutto urgente
    vai vi vince vinto viva voi
    """
)

_HEADING_WORDS = _split_words(
    """
    andata arbitro arena calendario campionato canale champions chiusura classifica colonna colonne
    comunale coppa data date diretta formazioni giornata giorno girone highlights incontro league
    lega marcatori match meazza olimpico ora orari orario pagelle partita partite programma
    pronostici pronostico risultati risultato ritorno scadenza schedina serie siro stadio stadium
    stagione tabellino torneo totocalcio turno tv
    """
)

NON_TEAM_WORDS = CHAT_WORDS | _HEADING_WORDS

HOME_WORDS = _split_words("casa home hometeam locale locali ospitante")
AWAY_WORDS = _split_words("away awayteam fuori ospite ospiti trasferta")

# A name made only of these words is a column heading; "Casa del Popolo" is a team.
COLUMN_WORDS = HOME_WORDS | AWAY_WORDS | _split_words("campo di gara in note squadra squadre team")
