import pytest
from fastapi.testclient import TestClient

from dev.api.app import create_dev_app


def create_account(*, client_address="127.0.0.1", **headers):
    client = TestClient(create_dev_app(), base_url="http://localhost:8000", client=(client_address, 50_000))
    return client.post("/dev/accounts", json={}, headers=headers)


@pytest.mark.parametrize("origin", ["http://localhost:8081", "http://192.168.1.20:8081", "http://laptop.local:8081"])
def test_private_origin_may_create_an_account(database, origin):
    response = create_account(origin=origin)

    assert (response.status_code, response.headers["access-control-allow-origin"]) == (201, origin)


@pytest.mark.parametrize("origin", ["https://example.com", "http://localhost.example.com", "http://172.32.0.1", "null"])
def test_other_origin_is_refused(database, origin):
    assert create_account(origin=origin).status_code == 403


def test_public_host_name_is_refused(database):
    assert create_account(host="example.com:8000").status_code == 403


def test_public_client_address_is_refused(database):
    assert create_account(client_address="203.0.113.7").status_code == 403


def test_production_app_has_no_dev_routes(client):
    assert client.post("/dev/accounts", json={}).status_code == 404
