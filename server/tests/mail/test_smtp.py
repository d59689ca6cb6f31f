"""SmtpMailer against a real SMTP listener on loopback."""

import asyncio
import socket
import ssl
import subprocess
from contextlib import asynccontextmanager
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP, AuthResult

from tredici.errors import UnavailableError
from tredici.mail.mailer import MailMessage
from tredici.mail.smtp import SmtpMailer
from tredici.settings import SmtpSettings
from tredici_dev.workers import LOOPBACK

MESSAGE = MailMessage("anna@example.com", "È aperta la schedina", "Inter – Milan, lunedì")
REFUSED_RECIPIENT = "nessuno@example.com"
ENCRYPTED_MODES = ["starttls", "tls"]


class Inbox:
    """An aiosmtpd handler that keeps the accepted envelopes."""

    def __init__(self):
        self.envelopes = []
        self.handle_DATA = self.store_envelope

    async def store_envelope(self, _server, _session, envelope):
        if REFUSED_RECIPIENT in envelope.rcpt_tos:
            return f"550 No mailbox for {REFUSED_RECIPIENT}"
        self.envelopes.append(envelope)
        return "250 OK"


def check_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"tredici", b"smtp-password"), handled=False)


def create_mailer(port, security, **settings):
    return SmtpMailer(
        SmtpSettings(
            smtp_host=LOOPBACK,
            smtp_port=port,
            smtp_security=security,
            smtp_sender="tredici@example.com",
            **{"smtp_username": None, **settings},
        )
    )


@asynccontextmanager
async def run_smtp_server(inbox, security="none", context=None):
    """Yield the port of a listener that uses the TLS `context` in the mode `security`."""

    def create_protocol():
        return SMTP(
            inbox,
            hostname="localhost",
            tls_context=context if security == "starttls" else None,
            require_starttls=security == "starttls",
            authenticator=check_credentials,
        )

    async with await asyncio.get_running_loop().create_server(
        create_protocol, LOOPBACK, 0, ssl=context if security == "tls" else None
    ) as server:
        yield server.sockets[0].getsockname()[1]


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def create_tls_context(tmp_path, monkeypatch):
    """Creates a server context with a self-signed certificate."""

    def create_context(subject_alt_name=f"IP:{LOOPBACK}", is_trusted=True):
        key_path, certificate_path = tmp_path / "key.pem", tmp_path / "certificate.pem"
        command = [
            *("openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-subj", "/CN=Test"),
            *("-addext", f"subjectAltName={subject_alt_name}"),
            *("-keyout", key_path, "-out", certificate_path),
        ]
        subprocess.run(command, check=True, capture_output=True)
        if is_trusted:
            monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
        context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        context.load_cert_chain(certificate_path, key_path)
        return context

    return create_context


@pytest.mark.parametrize("security", ["none", *ENCRYPTED_MODES])
async def test_message_reaches_its_recipient(inbox, create_tls_context, security):
    async with run_smtp_server(inbox, security, create_tls_context()) as port:
        await create_mailer(port, security).send_message(MESSAGE)

    [envelope] = inbox.envelopes
    assert (envelope.mail_from, envelope.rcpt_tos) == ("tredici@example.com", [MESSAGE.recipient])


async def test_accents_survive_in_the_subject_and_the_text(inbox):
    async with run_smtp_server(inbox) as port:
        await create_mailer(port, "none").send_message(MESSAGE)

    email = message_from_bytes(inbox.envelopes[0].content, policy=policy.default)
    assert (email["Subject"], email.get_content().strip()) == (MESSAGE.subject, MESSAGE.text)


@pytest.mark.parametrize("security", ENCRYPTED_MODES)
@pytest.mark.parametrize(
    "certificate",
    [{"is_trusted": False}, {"subject_alt_name": "DNS:mail.example.com"}],
    ids=["unknown issuer", "other host"],
)
async def test_invalid_certificate_is_refused(inbox, create_tls_context, security, certificate):
    async with run_smtp_server(inbox, security, create_tls_context(**certificate)) as port:
        with pytest.raises(UnavailableError) as error:
            await create_mailer(port, security).send_message(MESSAGE)

    assert isinstance(error.value.__cause__, ssl.SSLCertVerificationError)


async def test_server_without_starttls_gets_no_clear_text_mail(inbox):
    async with run_smtp_server(inbox) as port:
        with pytest.raises(UnavailableError):
            await create_mailer(port, "starttls").send_message(MESSAGE)

    assert inbox.envelopes == []


async def test_correct_credentials_deliver_the_message(inbox, create_tls_context):
    credentials = {"smtp_username": "tredici", "smtp_password": "smtp-password"}

    async with run_smtp_server(inbox, "starttls", create_tls_context()) as port:
        await create_mailer(port, "starttls", **credentials).send_message(MESSAGE)

    assert len(inbox.envelopes) == 1


async def test_wrong_credentials_raise_unavailable(inbox, create_tls_context):
    credentials = {"smtp_username": "tredici", "smtp_password": "wrong-password"}

    async with run_smtp_server(inbox, "starttls", create_tls_context()) as port:
        with pytest.raises(UnavailableError):
            await create_mailer(port, "starttls", **credentials).send_message(MESSAGE)


async def test_refused_connection_raises_unavailable():
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK, 0))

        with pytest.raises(UnavailableError):
            await create_mailer(bound_socket.getsockname()[1], "none").send_message(MESSAGE)


async def test_refused_message_is_logged_without_its_address(inbox, caplog):
    message = replace(MESSAGE, recipient=REFUSED_RECIPIENT)

    async with run_smtp_server(inbox) as port:
        with pytest.raises(UnavailableError):
            await create_mailer(port, "none").send_message(message)

    assert caplog.messages == ["SMTP delivery failed with SMTPDataError"]
