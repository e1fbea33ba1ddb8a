import smtplib
import ssl
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from typing import Protocol
from urllib.parse import unquote

from pydantic import AnyUrl

from keepsight.clock import get_current_time
from keepsight.errors import UnavailableError

SMTP_TIMEOUT_S = 10
DEFAULT_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}


class MailUnavailableError(UnavailableError):
    code = "mail_unavailable"


class MailSender(Protocol):
    def send_mail(self, *, to: str, subject: str, text: str) -> None:
        """Send a plain-text e-mail, or raise MailUnavailableError."""


class SmtpMailSender:
    def __init__(self, url: AnyUrl, *, sender: str) -> None:
        self._url = url
        self._sender = sender

    def send_mail(self, *, to: str, subject: str, text: str) -> None:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = to
        message["Subject"] = subject
        message["Date"] = format_datetime(get_current_time())
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(text)
        try:
            with self._open_connection() as connection:
                if self._url.scheme == "smtp+starttls":
                    connection.starttls(context=ssl.create_default_context())
                if self._url.username:
                    connection.login(unquote(self._url.username), unquote(self._url.password or ""))
                connection.send_message(message)
        except OSError as error:
            raise MailUnavailableError(f"SMTP_URL host={self._url.host} failed: {type(error).__name__}") from error

    def _open_connection(self) -> smtplib.SMTP:
        host = str(self._url.host)
        port = self._url.port or DEFAULT_PORTS[self._url.scheme]
        if self._url.scheme == "smtps":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_S, context=ssl.create_default_context())
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_S)
