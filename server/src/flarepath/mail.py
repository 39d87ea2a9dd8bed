"""SMTP delivery. It runs in asyncio's executor, so a stalled mail server occupies no request thread."""

import asyncio
import logging
import smtplib
import ssl
import time
from collections.abc import Iterator
from contextlib import contextmanager
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote, urlsplit

from flarepath.errors import ApiError, ErrorCode
from flarepath.settings import ServerSettings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 8
PROBE_REUSE_SECONDS = 5
SUBMISSION_PORT = 587
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


class MailServerProbe:
    """Shares one recent SMTP check among requests, which bounds the rate of SMTP connections."""

    def __init__(self, settings: ServerSettings) -> None:
        self._settings = settings
        self._lock = asyncio.Lock()
        self._expires_at = time.monotonic()
        self._error: OSError | None = None

    async def check_availability(self) -> None:
        """Raise `mail_unavailable` unless the SMTP server accepts a connection, the login and the sender."""
        async with self._lock:
            if time.monotonic() >= self._expires_at:
                self._error = await asyncio.to_thread(_find_smtp_error, self._settings)
                self._expires_at = time.monotonic() + PROBE_REUSE_SECONDS
        if self._error:
            raise ApiError(ErrorCode.MAIL_UNAVAILABLE, f"SMTP error {type(self._error).__name__}")


async def send_mail(
    settings: ServerSettings, *, recipient: str, subject: str, body: str, secret: str
) -> None:
    """Send a plain-text message from a background task. A failure is logged, without `secret`."""
    sender = Address(settings.mail_from.name, addr_spec=settings.mail_from.email)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(body)
    try:
        await asyncio.to_thread(_send_message, settings, message)
    except OSError as error:
        # A mail server's refusal may quote the message.
        logger.error("Sending mail to %s failed: %s", recipient, repr(error).replace(secret, "[redacted]"))


def _find_smtp_error(settings: ServerSettings) -> OSError | None:
    try:
        with _open_connection(settings) as connection:
            status, reply = connection.mail(settings.mail_from.email)
            if status != 250:
                raise smtplib.SMTPSenderRefused(status, reply, settings.mail_from.email)
            # The sender may have no mailbox, so only a temporary refusal, such as a full queue, counts.
            status, reply = connection.rcpt(settings.mail_from.email)
            if 400 <= status < 500:
                raise smtplib.SMTPResponseException(status, reply)
    except OSError as error:
        logger.error("The SMTP server at FLAREPATH_SMTP_URL is unavailable: %r", error)
        return error
    return None


def _send_message(settings: ServerSettings, message: EmailMessage) -> None:
    with _open_connection(settings) as connection:
        connection.send_message(message)


@contextmanager
def _open_connection(settings: ServerSettings) -> Iterator[smtplib.SMTP]:
    url = urlsplit(str(settings.smtp_url))
    host = str(url.hostname)
    # Without a name, smtplib does a reverse DNS lookup for each connection.
    local_hostname = urlsplit(settings.public_url).hostname
    connection: smtplib.SMTP
    if url.scheme == "smtps":
        connection = smtplib.SMTP_SSL(
            host,
            url.port or smtplib.SMTP_SSL_PORT,
            local_hostname,
            timeout=SMTP_TIMEOUT_SECONDS,
            context=ssl.create_default_context(),
        )
    else:
        connection = smtplib.SMTP(host, url.port or SUBMISSION_PORT, local_hostname, SMTP_TIMEOUT_SECONDS)
    with connection:
        if url.scheme == "smtp" and host not in LOOPBACK_HOSTS:
            connection.starttls(context=ssl.create_default_context())
        connection.ehlo_or_helo_if_needed()
        if url.username:
            connection.login(unquote(url.username), unquote(url.password or ""))
        yield connection
