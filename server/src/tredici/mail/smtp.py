import asyncio
import logging
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

from tredici.errors import ErrorCode, UnavailableError
from tredici.mail.mailer import MailMessage
from tredici.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SmtpMailer:
    settings: SmtpSettings

    async def send_message(self, message: MailMessage) -> None:
        try:
            await asyncio.to_thread(self._deliver_email, self._build_email(message))
        except OSError as error:
            # The error text is not logged because it can contain the recipient's address.
            logger.warning("SMTP delivery failed with %s", type(error).__name__)
            raise UnavailableError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed") from error

    def _build_email(self, message: MailMessage) -> EmailMessage:
        sender = self.settings.smtp_sender
        email = EmailMessage()
        email["From"] = formataddr(("Tredici", sender))
        email["To"] = message.recipient
        email["Subject"] = message.subject
        email["Date"] = formatdate()
        email["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
        email.set_content(message.text, cte="quoted-printable")
        return email

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _deliver_email(self, email: EmailMessage) -> None:
        settings = self.settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(email)
