import re
from typing import NamedTuple


class SentMessage(NamedTuple):
    to: str
    text: str
    subject: str | None = None


class FakeOutbox:
    """Records e-mails, text messages and pushes."""

    def __init__(self):
        self.messages = []
        self.pushes = []

    def send_mail(self, *, to, subject, text):
        self.messages.append(SentMessage(to, text, subject))

    def send_sms(self, *, to, text):
        self.messages.append(SentMessage(to, text))

    def send_push(self, *, user_id, alarm):
        self.pushes.append((user_id, alarm))

    def get_latest_code(self):
        return re.search(r"\d{6}", self.messages[-1].text).group()
