"""Account mail. It contains no user-supplied text, because anyone can name any recipient."""

from tredici.auth.codes import CODE_LIFETIME_MINUTES
from tredici.mail.mailer import MailMessage

FOOTER = "Se non hai fatto tu questa richiesta, ignora il messaggio."


def build_signup_code_message(email: str, code: str) -> MailMessage:
    return MailMessage(
        email,
        "Conferma il tuo account Tredici",
        f"Il tuo codice di conferma è {code}\n\nVale {CODE_LIFETIME_MINUTES} minuti. {FOOTER}",
    )


def build_existing_account_message(email: str) -> MailMessage:
    return MailMessage(
        email,
        "Hai già un account Tredici",
        "Questo indirizzo ha già un account: apri Tredici e accedi. "
        f"Se non ricordi la password, tocca «Password dimenticata?».\n\n{FOOTER}",
    )


def build_reset_code_message(email: str, code: str) -> MailMessage:
    return MailMessage(
        email,
        "Reimposta la password di Tredici",
        f"Il codice per scegliere una nuova password è {code}\n\n"
        f"Vale {CODE_LIFETIME_MINUTES} minuti. {FOOTER}",
    )


def build_unknown_account_message(email: str) -> MailMessage:
    return MailMessage(
        email,
        "Nessun account Tredici con questo indirizzo",
        "Hai chiesto di reimpostare la password, ma questo indirizzo non ha un account. "
        f"Prova con un altro indirizzo, oppure tocca «Crea un account».\n\n{FOOTER}",
    )
