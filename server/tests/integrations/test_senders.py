import json
import socket
import threading
from http.server import BaseHTTPRequestHandler, HTTPServer

import pytest
from pydantic import AnyUrl

from keepsight.integrations.mail import MailUnavailableError, SmtpMailSender
from keepsight.integrations.sms import HttpSmsGateway, SmsUnavailableError
from tests.support.smtp import run_smtp_server


class SmsRequestHandler(BaseHTTPRequestHandler):
    """Answers with the status code in the request path."""

    def do_POST(self):
        self.server.body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.send_response_only(int(self.path[1:]))
        self.end_headers()


@pytest.fixture
def sms_server():
    with HTTPServer(("127.0.0.1", 0), SmsRequestHandler) as server:
        threading.Thread(target=server.handle_request, daemon=True).start()
        yield server


def send_mail(url):
    SmtpMailSender(AnyUrl(url), sender="keepsight@example.com").send_mail(to="a@example.com", subject="Hi", text="Ёж")


def test_mail_arrives_over_smtp():
    with run_smtp_server() as inbox:
        send_mail(inbox.url)

    assert [(mail["To"], mail.get_content().strip()) for mail in inbox.messages] == [("a@example.com", "Ёж")]


def test_mail_is_not_sent_in_plain_text_if_starttls_is_required():
    with run_smtp_server() as inbox, pytest.raises(MailUnavailableError):
        send_mail(inbox.url.replace("smtp:", "smtp+starttls:"))


def test_refused_smtp_connection_is_reported():
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))
        with pytest.raises(MailUnavailableError):
            send_mail(f"smtp://127.0.0.1:{unused_socket.getsockname()[1]}")


def test_sms_is_posted_as_json(sms_server):
    HttpSmsGateway(f"http://127.0.0.1:{sms_server.server_port}/204").send_sms(to="+4915112345678", text="Hi")

    assert sms_server.body == {"to": "+4915112345678", "text": "Hi"}


def test_error_of_the_sms_gateway_is_reported(sms_server):
    with pytest.raises(SmsUnavailableError):
        HttpSmsGateway(f"http://127.0.0.1:{sms_server.server_port}/500").send_sms(to="+4915112345678", text="Hi")
