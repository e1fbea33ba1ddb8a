import shutil
from concurrent.futures import ThreadPoolExecutor

import pytest
import redis

from keepsight.config import get_settings
from keepsight.database import open_transaction
from keepsight.features.devices.binding import unbind_device
from keepsight.rate_limits import RateLimit
from tests.support.gateway import wait_until
from tests.support.locks import count_lock_waits
from tests.support.pets import create_photo, upload_photo


@pytest.mark.parametrize(
    ("method", "path", "content", "status_code"),
    [
        ("GET", "/absent", None, 404),
        ("GET", "/auth/code", None, 405),
        ("GET", "/devices", None, 401),
        ("POST", "/auth/code", "x" * 70_000, 413),
    ],
    ids=["unknown route", "wrong method", "no token", "body over 64 KB"],
)
def test_error_has_a_code_and_a_message(client, method, path, content, status_code):
    response = client.request(method, path, content=content)

    assert (response.status_code, sorted(response.json())) == (status_code, ["code", "message"])


def test_unknown_field_is_named(client):
    response = client.post("/auth/code", json={"emailOrPhone": "a@example.com", "role": "admin"})

    assert (response.json()["code"], list(response.json()["fields"])) == ("invalid_input", ["role"])


def test_malformed_json_is_invalid_input(client):
    response = client.post("/auth/code", content="{", headers={"Content-Type": "application/json"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


def test_redis_outage_is_reported_as_unavailable(client, monkeypatch):
    def raise_connection_error(*_):
        raise redis.ConnectionError

    monkeypatch.setattr(RateLimit, "consume", raise_connection_error)

    response = client.post("/auth/code", json={"emailOrPhone": "a@example.com"})

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_missing_stored_file_is_not_found(owner, collar):
    photo_url = upload_photo(owner, collar, create_photo()).json()["photoUrl"]
    shutil.rmtree(get_settings().media_directory)

    assert owner.get(photo_url).json()["code"] == "not_found"


@pytest.mark.parametrize(
    ("method", "path", "body"), [("POST", "/commands", {"kind": "locate"}), ("PATCH", "", {"name": "Van"})]
)
def test_change_during_an_unbind_is_a_conflict(owner, vehicle, method, path, body):
    with ThreadPoolExecutor() as executor, open_transaction() as session:
        unbind_device(session, device=vehicle)
        change = executor.submit(owner.request, method, f"/devices/{vehicle.id}{path}", json=body)
        wait_until(count_lock_waits)

    assert change.result().status_code == 409
