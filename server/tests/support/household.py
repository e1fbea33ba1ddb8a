"""Builds an account whose vehicle, watch and collar hold data of every feature."""

import uuid
from dataclasses import dataclass

from keepsight.features.alarms.models import AlarmType
from keepsight.features.devices.models import Device, DeviceType
from keepsight.features.ingest.requests import VoiceUpload
from tests.support.alarms import create_alarm
from tests.support.audio import create_audio_file
from tests.support.factories import Account, add_viewer, create_account, create_device
from tests.support.friends import (
    answer_request,
    block_pet,
    create_discoverable_pet,
    pair_watches,
    request_friendship,
    set_discoverable,
    shake_watch,
)
from tests.support.hardware import HOME, create_fix, report_telemetry, send_request
from tests.support.pets import create_photo, declare_extensions, upload_photo
from tests.support.school_guard import save_guard
from tests.support.sharing import create_invite, request_access

REPORT_QUERY = {"range": "day", "date": "2027-01-11"}
PERIOD_QUERY = {"from": "2027-01-11T00:00:00Z", "to": "2027-01-12T00:00:00Z"}
FENCE = {"name": "Home", "shape": "circle", "points": [HOME], "radiusM": 500, "onEnter": True, "onExit": True}
OTHER_USERS_ID_NAMES = {"user_id", "peer_id", "peer_photo_id"}


@dataclass
class Household:
    owner: Account
    viewer: Account
    invitee: Account
    devices: dict[DeviceType, Device]
    child_ids: dict[str, str]
    """By path parameter. Clips, photos, links and blocks are the collar's, and the others are the watch's."""

    @property
    def markers(self):
        """Strings that occur only in this household's data."""
        device_markers = [marker for device in self.devices.values() for marker in (str(device.id), device.name)]
        child_ids = [child_id for name, child_id in self.child_ids.items() if name not in OTHER_USERS_ID_NAMES]
        return [str(self.owner.user.id), self.owner.user.display_name, *device_markers, *child_ids]


def parse_success(response):
    assert response.is_success, response.text
    return response.json()


def build_audio_part():
    return {"audio": ("clip.m4a", create_audio_file("m4a", 1.5), "audio/mp4")}


def build_message_fields(**parts):
    return {"id": (None, str(uuid.uuid4())), **parts}


def create_household(client, name):
    roles = ("owner", "viewer", "invitee", "requester", "friend")
    owner, viewer, invitee, requester, friend = (create_account(client, f"{name}.{role}@example.com") for role in roles)
    devices = {type_: create_device(owner, type_, name=f"{name}'s {type_}") for type_ in DeviceType}
    for device in devices.values():
        add_viewer(device, viewer)
        report_telemetry(device, fix=create_fix(HOME), battery=80)
        parse_success(owner.get(f"/devices/{device.id}/reports", params=REPORT_QUERY))
    watch = devices[DeviceType.WATCH]
    request_access(requester, watch.imei)
    pair_watches(watch, create_device(friend, DeviceType.WATCH))
    shake_watch(watch, None, network_ids=[name])
    child_ids = {
        "user_id": str(viewer.user.id),
        "invite_id": parse_success(create_invite(owner, watch, invitee.user.email))["id"],
        "request_id": parse_success(owner.get("/access-requests"))[0]["id"],
        **_fill_watch(owner, watch),
        **_fill_chat(owner, watch),
        **_fill_collar(owner, devices[DeviceType.PET]),
        **_fill_pet_friends(owner, devices[DeviceType.PET], friend=friend, blocked_account=requester),
    }
    return Household(owner, viewer, invitee, devices, child_ids)


def _fill_watch(owner, watch):
    def create_child(collection, body):
        return parse_success(owner.post(f"/devices/{watch.id}/{collection}", json=body))["id"]

    save_guard(owner, watch)
    return {
        "fence_id": create_child("fences", FENCE),
        "entry_id": create_child("numbers", {"label": "Grandma", "number": "+4917099999999"}),
        "slot_id": create_child("class-slots", {"days": [1], "start": "08:00", "end": "09:00", "enabled": True}),
        "command_id": create_child("commands", {"kind": "locate"}),
        "alarm_id": str(create_alarm(watch, AlarmType.SOS).id),
    }


def _fill_chat(owner, watch):
    (thread_id,) = [thread["id"] for thread in owner.get("/threads").json() if thread["deviceId"] == str(watch.id)]
    url = f"/threads/{thread_id}"
    assert send_request(watch, VoiceUpload(create_audio_file("amr", 1.5)))
    message_id = parse_success(owner.post(f"{url}/messages", files=build_message_fields(**build_audio_part())))["id"]
    owner.put(f"{url}/read-marker", json={"messageId": message_id}).raise_for_status()
    return {"thread_id": thread_id, "message_id": message_id}


def _fill_collar(owner, collar):
    declare_extensions(collar)
    photo_url = parse_success(upload_photo(owner, collar, create_photo()))["photoUrl"]
    clip = parse_success(owner.put(f"/devices/{collar.id}/come-home-clip", files=build_audio_part()))
    return {"photo_id": photo_url.rpartition("/")[2], "clip_id": clip["id"]}


def _fill_pet_friends(owner, collar, *, friend, blocked_account):
    set_discoverable(owner, True)
    peer, blocked_pet = (create_discoverable_pet(account, "Rex") for account in (friend, blocked_account))
    photo_url = parse_success(upload_photo(friend, peer, create_photo()))["photoUrl"]
    block = parse_success(block_pet(owner, collar, blocked_pet))
    link = parse_success(
        answer_request(owner, collar, parse_success(request_friendship(friend, peer, collar)), "accepted")
    )
    url = f"/threads/{link['threadId']}/messages"
    message = parse_success(friend.post(url, files=build_message_fields(**build_audio_part())))
    # Otherwise another household would see `peer` as a nearby pet.
    set_discoverable(friend, False)
    return {
        "link_id": link["id"],
        "block_id": block["id"],
        "peer_id": str(peer.id),
        "peer_photo_id": photo_url.rpartition("/")[2],
        "friend_thread_id": link["threadId"],
        "friend_message_id": message["id"],
    }
