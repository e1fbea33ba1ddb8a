"""The outside services. An entry point chooses their implementations once, at start-up."""

from dataclasses import dataclass

from keepsight.config import Settings
from keepsight.integrations.mail import MailSender, SmtpMailSender
from keepsight.integrations.push import PushSender
from keepsight.integrations.sms import HttpSmsGateway, SmsGateway
from keepsight.integrations.storage import FileStorage, LocalFileStorage


@dataclass(frozen=True)
class Integrations:
    mail: MailSender
    sms: SmsGateway | None
    push: PushSender | None
    storage: FileStorage


_integrations: Integrations


def create_production_integrations(settings: Settings) -> Integrations:
    return Integrations(
        mail=SmtpMailSender(settings.smtp_url, sender=settings.mail_from),
        sms=HttpSmsGateway(str(settings.sms_gateway_url)) if settings.sms_gateway_url else None,
        push=None,
        storage=LocalFileStorage(settings.media_directory),
    )


def set_integrations(integrations: Integrations) -> None:
    global _integrations
    _integrations = integrations


def get_integrations() -> Integrations:
    return _integrations
