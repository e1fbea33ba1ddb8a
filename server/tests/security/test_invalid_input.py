"""Replaces one value of each route's valid request at a time. No value may cause a server error."""

import json
from base64 import urlsafe_b64encode

import pytest

from tests.support.access_rules import RULES, build_path
from tests.support.household import create_household

UUID_TEXT = "00000000-0000-4000-8000-000000000000"
EXTREME_TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-01-11T00:00:00+23:59"]
QUERY_VALUES = ["", "a\0b", "9" * 5000, "-1", "0001-01-01", "9999-12-31", "1e999", "é", *EXTREME_TIMES]
CURSORS = [urlsafe_b64encode(json.dumps([time, UUID_TEXT]).encode()).decode() for time in EXTREME_TIMES]
JSON_VALUES = [
    *QUERY_VALUES,
    "\ud800",
    "a\ud800@example.com",
    10**400,
    float("nan"),
    None,
    [None],
    [[90, 180], [-90, -180]],
    {"\ud800": 1},
]
OPTIONAL_JSON_FIELDS = {
    "PATCH /me": ["displayName", "mutedAlarmTypes"],
    "PATCH /devices/{device_id}": ["timeZone", "overspeedKmh", "simNumber"],
    "PATCH /devices/{device_id}/fences/{fence_id}": ["shape", "points", "radiusM", "schedule"],
    "POST /devices/{device_id}/commands": ["params"],
    "PUT /devices/{device_id}/school-guard": ["skippedDate"],
    "POST /alarms/mark-read": ["deviceId", "type"],
}
OPTIONAL_QUERY_FIELDS = {
    "GET /alarms": ["cursor", "deviceId", "type"],
    "GET /threads/{thread_id}/messages": ["cursor"],
    "GET /devices/{device_id}/commands": ["kind"],
}


@pytest.fixture
def household(client):
    return create_household(client, "weber")


def get_status_code(household, route_key, *, headers=None, **options):
    headers = {"Authorization": f"Bearer {household.owner.token}", **(headers or {})}
    method, path = route_key.split()[0], build_path(route_key, household)
    return household.owner.client.request(method, path, headers=headers, **options).status_code


def send_json_text(household, route_key, text):
    return get_status_code(household, route_key, content=text, headers={"Content-Type": "application/json"})


def iterate_json_bodies(household):
    for route_key, rule in RULES.items():
        body = rule.build_options(household).get("json") if rule.build_options else rule.json
        if body is not None:
            yield route_key, body


def test_no_json_value_causes_a_server_error(household):
    failures = [
        (route_key, name, value)
        for route_key, body in iterate_json_bodies(household)
        for name in [*body, *OPTIONAL_JSON_FIELDS.get(route_key, [])]
        for value in JSON_VALUES
        if send_json_text(household, route_key, json.dumps(body | {name: value})) >= 500
    ]

    assert failures == []


@pytest.mark.parametrize(
    "text",
    ['{"\\ud800": 1}', "[" * 30_000, "9" * 5000, b"\xff\xfe{", ""],
    ids=["surrogate key", "deep nesting", "long number", "invalid encoding", "empty"],
)
def test_malformed_json_body_is_refused(client, text):
    response = client.post("/auth/code", content=text, headers={"Content-Type": "application/json"})

    assert response.status_code in (400, 422)


def test_no_query_value_causes_a_server_error(household):
    failures = [
        (route_key, name, value)
        for route_key, rule in RULES.items()
        for name in [*(rule.params or []), *OPTIONAL_QUERY_FIELDS.get(route_key, [])]
        for value in [*QUERY_VALUES, *CURSORS]
        if get_status_code(household, route_key, params=(rule.params or {}) | {name: value}) >= 500
    ]

    assert failures == []


@pytest.mark.parametrize("time", EXTREME_TIMES)
@pytest.mark.parametrize("resource", ["positions", "timeline", "gpx"])
def test_extreme_period_causes_no_server_error(owner, vehicle, resource, time):
    assert owner.get(f"/devices/{vehicle.id}/{resource}", params={"from": time, "to": time}).status_code < 500


@pytest.mark.parametrize("token", [b"\xff\xfe", b"a.b.c", b"e30.e30.", b"W10.W10.W10"])
def test_malformed_token_is_unauthenticated(client, token):
    assert client.get("/me", headers={"Authorization": b"Bearer " + token}).status_code == 401
