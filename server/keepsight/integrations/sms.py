from typing import Protocol

import httpx2

from keepsight.errors import UnavailableError

HTTP_TIMEOUT_S = 10


class SmsUnavailableError(UnavailableError):
    code = "sms_unavailable"


class SmsGateway(Protocol):
    def send_sms(self, *, to: str, text: str) -> None:
        """Send `text` to the E.164 number `to`, or raise SmsUnavailableError."""


class HttpSmsGateway:
    def __init__(self, url: str) -> None:
        self._url = url

    def send_sms(self, *, to: str, text: str) -> None:
        try:
            httpx2.post(self._url, json={"to": to, "text": text}, timeout=HTTP_TIMEOUT_S).raise_for_status()
        except httpx2.HTTPError as error:
            raise SmsUnavailableError(f"POST to SMS_GATEWAY_URL failed: {type(error).__name__}") from error
