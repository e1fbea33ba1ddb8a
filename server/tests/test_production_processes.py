"""The main flow on the production processes, with real SMTP and real GT06 frames."""

import json
import re
from datetime import timedelta

import httpx2
import pytest
from websockets.sync.client import connect

from keepsight.clock import get_current_time
from tests.support.factories import create_imei
from tests.support.frames import build_gt06_location, build_gt06_login, open_unit_socket
from tests.support.gateway import wait_until
from tests.support.processes import run_production_processes
from tests.support.smtp import run_smtp_server

ADDRESS = "parent@example.com"


@pytest.fixture(scope="module")
def inbox():
    with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture(scope="module")
def deployment(tmp_path_factory, inbox):
    with run_production_processes(tmp_path_factory.mktemp("deployment"), smtp_url=inbox.url) as deployment:
        yield deployment


@pytest.fixture(scope="module")
def http_client(deployment):
    with httpx2.Client(base_url=f"http://127.0.0.1:{deployment.api_port}", timeout=30, trust_env=False) as client:
        yield client


@pytest.fixture(scope="module")
def token(http_client, inbox):
    http_client.post("/auth/code", json={"emailOrPhone": ADDRESS})
    code = re.search(r"\d{6}", inbox.messages[-1].get_content())[0]
    token = http_client.post("/auth/verify", json={"emailOrPhone": ADDRESS, "code": code}).json()["token"]
    http_client.headers["Authorization"] = f"Bearer {token}"
    return token


@pytest.fixture
def bound_tracker(deployment, http_client, token):
    """The socket and the device id of a tracker that the signed-in user has bound."""
    body = {"imei": create_imei(), "type": "vehicle", "name": "Car", "simNumber": "+4915112345678"}
    with open_unit_socket(deployment.gt06_port) as tracker:
        tracker.sendall(build_gt06_login(body["imei"]))
        yield tracker, wait_until(lambda: http_client.post("/devices", json=body).json().get("id"))


def test_fix_is_served_over_http(http_client, bound_tracker):
    tracker, device_id = bound_tracker
    now = get_current_time()
    period = {"from": (now - timedelta(minutes=1)).isoformat(), "to": now.isoformat()}

    tracker.sendall(build_gt06_location(ts=now))

    positions = wait_until(lambda: http_client.get(f"/devices/{device_id}/positions", params=period).json())
    assert [(position["lat"], position["lon"]) for position in positions] == [(50, 10)]


def test_fix_reaches_the_event_stream(deployment, token, bound_tracker):
    tracker, device_id = bound_tracker
    with connect(f"ws://127.0.0.1:{deployment.api_port}/events", proxy=None) as stream:
        stream.send(json.dumps({"token": token}))

        def receive_position_event():
            # The stream does not confirm its subscription, so the tracker keeps reporting.
            tracker.sendall(build_gt06_location(ts=get_current_time()))
            try:
                event = json.loads(stream.recv(timeout=0.1))
            except TimeoutError:
                return None
            return event if event["type"] == "position" else None

        event = wait_until(receive_position_event, timeout_s=5)

    assert (event["deviceId"], event["payload"]["lat"]) == (device_id, 50)


def test_every_log_line_is_json(deployment, bound_tracker):
    assert [line for line in deployment.read_logs().splitlines() if not line.startswith("{")] == []


def test_processes_log_no_error(deployment, bound_tracker):
    records = [json.loads(line) for line in deployment.read_logs().splitlines() if line.startswith("{")]

    assert "gateway_started" in [record["event"] for record in records]
    assert [record for record in records if record["level"] in ("error", "critical")] == []


def test_logs_hold_no_code_token_or_address(deployment, inbox, token, bound_tracker):
    code = re.search(r"\d{6}", inbox.messages[-1].get_content())[0]

    assert [secret for secret in (code, token, ADDRESS) if secret in deployment.read_logs()] == []
