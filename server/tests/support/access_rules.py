"""Who may call each route of the application. A route without an entry fails tests/security/test_access_matrix.py."""

import re
from collections.abc import Callable
from dataclasses import dataclass, field

from fastapi.routing import iter_route_contexts

from keepsight.api.app import create_app
from keepsight.features.devices.models import DeviceType
from keepsight.features.units.models import WireProtocol
from tests.support.factories import create_imei
from tests.support.hardware import connect_unit
from tests.support.household import FENCE, PERIOD_QUERY, REPORT_QUERY, build_audio_part, build_message_fields
from tests.support.pets import create_photo
from tests.support.school_guard import GUARD_SETTINGS

ROLES = ("anonymous", "non_member", "removed_viewer", "invitee", "viewer", "owner")
ALLOWED = "allowed"

# Each audience gives the outcome per role, in the order of ROLES.
PUBLIC = (ALLOWED, ALLOWED, ALLOWED, ALLOWED, ALLOWED, ALLOWED)
SIGNED_IN = (401, ALLOWED, ALLOWED, ALLOWED, ALLOWED, ALLOWED)
MEMBERS = (401, 404, 404, 404, ALLOWED, ALLOWED)
OWNER = (401, 404, 404, 404, 403, ALLOWED)
OWNER_PRIVATE = (401, 404, 404, 404, 404, ALLOWED)
INVITEE = (401, 404, 404, ALLOWED, 404, 404)


@dataclass(frozen=True)
class Rule:
    audience: tuple
    device_type: DeviceType = DeviceType.WATCH
    json: dict | None = None
    params: dict | None = None
    build_options: Callable | None = None
    """Takes the household, and returns request options that differ per call."""
    aliases: dict = field(default_factory=dict)
    """Maps a path parameter to the name of another of the household's child ids."""
    error_code: str | None = None
    """The error that an allowed caller gets because the request has no valid one-time code."""


def list_route_keys(app):
    return [
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in sorted(route.methods or ["WS"])
        if method != "HEAD"
    ]


def build_binding(_):
    imei = create_imei()
    connect_unit(WireProtocol.GT06, imei)
    return {"json": {"imei": imei, "type": "vehicle", "name": "Car", "simNumber": "+4915112345678"}}


ROUTE_KEYS = list_route_keys(create_app())

PET = DeviceType.PET
DEVICE = "/devices/{device_id}"
THREAD = "/threads/{thread_id}"
ADDRESS = {"emailOrPhone": "new@example.com"}

RULES = {
    "GET /health": Rule(PUBLIC),
    "GET /openapi.json": Rule(PUBLIC),
    "POST /auth/code": Rule(PUBLIC, build_options=lambda _: {"json": {"emailOrPhone": f"{create_imei()}@example.com"}}),
    "POST /auth/verify": Rule(
        PUBLIC,
        build_options=lambda _: {"json": {"emailOrPhone": f"{create_imei()}@example.com", "code": "000000"}},
        error_code="wrong_code",
    ),
    "POST /auth/sign-out": Rule(SIGNED_IN),
    "POST /auth/sign-out-everywhere": Rule(SIGNED_IN),
    "GET /me": Rule(SIGNED_IN),
    "PATCH /me": Rule(SIGNED_IN, json={"units": "imperial"}),
    "DELETE /me": Rule(SIGNED_IN),
    "POST /me/addresses": Rule(SIGNED_IN, json=ADDRESS | {"code": "000000"}, error_code="wrong_code"),
    "WS /events": Rule(SIGNED_IN),
    # Devices
    "GET /gateway-address": Rule(SIGNED_IN),
    "GET /time-zones": Rule(SIGNED_IN),
    "GET /devices": Rule(SIGNED_IN),
    "POST /devices": Rule(SIGNED_IN, build_options=build_binding),
    f"GET {DEVICE}": Rule(MEMBERS),
    f"PATCH {DEVICE}": Rule(OWNER, json={"name": "Renamed"}),
    f"DELETE {DEVICE}": Rule(OWNER),
    # History
    f"GET {DEVICE}/positions": Rule(MEMBERS, params=PERIOD_QUERY),
    f"GET {DEVICE}/timeline": Rule(MEMBERS, params=PERIOD_QUERY),
    f"GET {DEVICE}/gpx": Rule(MEMBERS, params=PERIOD_QUERY),
    f"GET {DEVICE}/reports": Rule(MEMBERS, params=REPORT_QUERY),
    # Alarms
    "GET /alarms": Rule(SIGNED_IN),
    "GET /alarms/unread": Rule(SIGNED_IN),
    "POST /alarms/mark-read": Rule(SIGNED_IN, json={}),
    "GET /alarms/{alarm_id}": Rule(MEMBERS),
    "PATCH /alarms/{alarm_id}": Rule(MEMBERS, json={"read": True}),
    # Commands
    "GET /commands/pending": Rule(SIGNED_IN),
    f"GET {DEVICE}/commands": Rule(MEMBERS),
    f"GET {DEVICE}/commands/summary": Rule(MEMBERS),
    f"POST {DEVICE}/commands": Rule(MEMBERS, json={"kind": "locate"}),
    f"POST {DEVICE}/commands/{{command_id}}/cancel": Rule(OWNER),
    # Numbers and schedules
    f"GET {DEVICE}/callers": Rule(MEMBERS),
    f"GET {DEVICE}/numbers": Rule(MEMBERS),
    f"POST {DEVICE}/numbers": Rule(OWNER, json={"label": "Uncle", "number": "+4917088888888"}),
    f"PATCH {DEVICE}/numbers/{{entry_id}}": Rule(OWNER, json={"label": "Renamed"}),
    f"DELETE {DEVICE}/numbers/{{entry_id}}": Rule(OWNER),
    f"GET {DEVICE}/class-slots": Rule(MEMBERS),
    f"POST {DEVICE}/class-slots": Rule(OWNER, json={"days": [1], "start": "10:00", "end": "11:00", "enabled": True}),
    f"PATCH {DEVICE}/class-slots/{{slot_id}}": Rule(OWNER, json={"enabled": False}),
    f"DELETE {DEVICE}/class-slots/{{slot_id}}": Rule(OWNER),
    f"GET {DEVICE}/school-guard": Rule(MEMBERS),
    f"PUT {DEVICE}/school-guard": Rule(OWNER, json=GUARD_SETTINGS),
    f"DELETE {DEVICE}/school-guard": Rule(OWNER),
    # Fences
    f"GET {DEVICE}/fences": Rule(MEMBERS),
    f"POST {DEVICE}/fences": Rule(OWNER, json=FENCE),
    f"GET {DEVICE}/fences/{{fence_id}}": Rule(MEMBERS),
    f"PATCH {DEVICE}/fences/{{fence_id}}": Rule(OWNER, json={"active": False}),
    f"DELETE {DEVICE}/fences/{{fence_id}}": Rule(OWNER),
    # Chat
    "GET /threads": Rule(SIGNED_IN),
    f"GET {THREAD}/messages": Rule(MEMBERS),
    f"POST {THREAD}/messages": Rule(
        MEMBERS, build_options=lambda _: {"files": build_message_fields(body=(None, "Hi"))}
    ),
    f"POST {THREAD}/messages/{{message_id}}/retry": Rule(OWNER),
    f"GET {THREAD}/messages/{{message_id}}/audio": Rule(MEMBERS),
    f"PUT {THREAD}/read-marker": Rule(
        MEMBERS, build_options=lambda household: {"json": {"messageId": household.child_ids["message_id"]}}
    ),
    # Pets
    f"GET {DEVICE}/pet-profile": Rule(MEMBERS, PET),
    f"PUT {DEVICE}/pet-profile": Rule(OWNER, PET, json={"petName": "Rex", "species": "Dog"}),
    f"PUT {DEVICE}/pet-profile/photo": Rule(OWNER, PET, build_options=lambda _: {"files": {"photo": create_photo()}}),
    f"DELETE {DEVICE}/pet-profile/photo": Rule(OWNER, PET),
    f"GET {DEVICE}/photos/{{photo_id}}": Rule(MEMBERS, PET),
    f"GET {DEVICE}/come-home-clip": Rule(MEMBERS, PET),
    f"PUT {DEVICE}/come-home-clip": Rule(OWNER, PET, build_options=lambda _: {"files": build_audio_part()}),
    f"GET {DEVICE}/come-home-clip/{{clip_id}}/audio": Rule(MEMBERS, PET),
    f"GET {DEVICE}/correction-quota": Rule(OWNER, PET),
    f"PUT {DEVICE}/lost-mode": Rule(OWNER, PET),
    f"POST {DEVICE}/lost-mode/extend": Rule(OWNER, PET),
    f"DELETE {DEVICE}/lost-mode": Rule(OWNER, PET),
    f"WS {DEVICE}/listen": Rule(OWNER, PET),
    # Friends
    f"GET {DEVICE}/friends": Rule(MEMBERS, PET),
    f"POST {DEVICE}/friends": Rule(
        OWNER, PET, build_options=lambda household: {"json": {"toDeviceId": household.child_ids["peer_id"]}}
    ),
    f"PATCH {DEVICE}/friends/{{link_id}}": Rule(OWNER, PET, json={"state": "accepted"}),
    f"DELETE {DEVICE}/friends/{{link_id}}": Rule(OWNER, PET),
    f"GET {DEVICE}/nearby-pets": Rule(OWNER, PET),
    f"GET {DEVICE}/nearby-pets/{{peer_id}}/photos/{{photo_id}}": Rule(
        MEMBERS, PET, aliases={"photo_id": "peer_photo_id"}
    ),
    f"GET {DEVICE}/pet-blocks": Rule(OWNER, PET),
    f"POST {DEVICE}/pet-blocks": Rule(
        OWNER, PET, build_options=lambda household: {"json": {"deviceId": household.child_ids["peer_id"]}}
    ),
    f"DELETE {DEVICE}/pet-blocks/{{block_id}}": Rule(OWNER, PET),
    # Sharing
    "GET /sharing-summaries": Rule(SIGNED_IN),
    f"GET {DEVICE}/shares": Rule(MEMBERS),
    f"DELETE {DEVICE}/shares/{{user_id}}": Rule(OWNER),
    f"GET {DEVICE}/invites": Rule(OWNER),
    f"POST {DEVICE}/invites": Rule(OWNER, json=ADDRESS),
    f"DELETE {DEVICE}/invites/{{invite_id}}": Rule(OWNER),
    "GET /invites": Rule(SIGNED_IN),
    "POST /invites/{invite_id}/accept": Rule(INVITEE),
    "DELETE /invites/{invite_id}": Rule(INVITEE),
    "GET /access-requests": Rule(SIGNED_IN),
    "POST /access-requests": Rule(
        SIGNED_IN, build_options=lambda household: {"json": {"imei": household.devices[PET].imei}}
    ),
    "POST /access-requests/{request_id}/approve": Rule(OWNER_PRIVATE),
    "DELETE /access-requests/{request_id}": Rule(OWNER_PRIVATE),
}


def list_path_parameters(route_key):
    return re.findall(r"{(\w+)}", route_key)


def get_path_values(route_key, household):
    rule = RULES[route_key]
    ids = household.child_ids | {"device_id": household.devices[rule.device_type].id}
    return {name: ids[rule.aliases.get(name, name)] for name in list_path_parameters(route_key)}


def build_path(route_key, household, **overrides):
    return route_key.split()[1].format(**get_path_values(route_key, household) | overrides)
