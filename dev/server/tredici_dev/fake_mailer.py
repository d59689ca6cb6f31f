from dataclasses import dataclass, field
from textwrap import indent

from tredici.errors import ErrorCode, UnavailableError
from tredici.mail.mailer import MailMessage


@dataclass
class FakeMailer:
    """Keeps mail in memory. With `is_available` false it fails as an unreachable server does."""

    prints_messages: bool = False
    is_available: bool = True
    outbox: list[MailMessage] = field(default_factory=list)

    async def send_message(self, message: MailMessage) -> None:
        if not self.is_available:
            raise UnavailableError(ErrorCode.MAIL_UNAVAILABLE, "FakeMailer.is_available is false")
        self.outbox.append(message)
        if self.prints_messages:
            first_paragraph = indent(message.text.partition("\n\n")[0], "    ")
            print(f"Mail to {message.recipient}: {message.subject}\n{first_paragraph}", flush=True)

    def list_messages(self, recipient: str) -> list[MailMessage]:
        return [message for message in self.outbox if message.recipient == recipient]
