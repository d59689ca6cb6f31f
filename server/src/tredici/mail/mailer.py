from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    text: str


class Mailer(Protocol):
    async def send_message(self, message: MailMessage) -> None:
        """Deliver `message`, or raise UnavailableError with MAIL_UNAVAILABLE."""
