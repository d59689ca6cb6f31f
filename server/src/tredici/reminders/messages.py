from datetime import datetime

from tredici.auth.models import User
from tredici.clock import ROME_TIME_ZONE
from tredici.coupons.models import Coupon
from tredici.mail.mailer import MailMessage
from tredici.reminders.models import ReminderKind

WEEKDAY_NAMES = ("lunedì", "martedì", "mercoledì", "giovedì", "venerdì", "sabato", "domenica")


def format_deadline(deadline: datetime) -> str:
    local_time = deadline.astimezone(ROME_TIME_ZONE)
    return f"{WEEKDAY_NAMES[local_time.weekday()]} {local_time:%d/%m/%Y alle %H:%M}"


def build_reminder_message(
    kind: ReminderKind, user: User, league_name: str, coupon: Coupon
) -> MailMessage:
    """User-supplied names go in the body only: a header would decode RFC 2047 sequences."""
    title = f"giornata {coupon.matchday} ({coupon.category.name}) nella lega «{league_name}»"
    if kind is ReminderKind.PUBLISHED and coupon.has_discarded_columns:
        subject = f"La giornata {coupon.matchday} è stata ripubblicata: invia di nuovo la colonna"
        opening = (
            f"la schedina della {title} è stata ritirata e ripubblicata. "
            "Le colonne inviate prima non valgono più."
        )
    elif kind is ReminderKind.PUBLISHED:
        subject = f"È aperta la schedina della giornata {coupon.matchday}"
        opening = f"è aperta la schedina della {title}."
    else:
        subject = f"Manca la tua colonna per la giornata {coupon.matchday}"
        opening = f"non hai ancora inviato la colonna della {title}."
    matches = "\n".join(
        f"{match.order}. {match.home_team.name} – {match.away_team.name}"
        for match in coupon.matches
    )
    text = (
        f"Ciao {user.display_name},\n{opening}\n\n{matches}\n\n"
        f"Apri Tredici e invia la colonna entro {format_deadline(coupon.deadline)} "
        "(ora italiana).\n\nPuoi disattivare queste email dal Profilo."
    )
    return MailMessage(user.email, subject, text)
