"""Creates discoverable pets and watch friends."""

import itertools

from keepsight.features.devices.models import DeviceType
from keepsight.features.friends.tasks import refresh_pet_cells
from keepsight.features.ingest.requests import Shake
from keepsight.features.units.models import Capability
from keepsight.jobs.timers import run_timer
from tests.support.factories import create_account, create_device
from tests.support.hardware import HOME, acknowledge_commands, create_fix, report_telemetry, send_request

account_numbers = itertools.count(1)


def create_neighbor(client):
    return create_account(client, f"neighbor{next(account_numbers)}@example.com")


def set_discoverable(account, is_discoverable):
    account.patch("/me", json={"petDiscoverable": is_discoverable}).raise_for_status()


def move_pet(pet, point):
    report_telemetry(pet, fix=create_fix(point))
    run_timer(refresh_pet_cells)


def create_discoverable_pet(account, name, point=HOME):
    pet = create_device(account, DeviceType.PET, name=name)
    set_discoverable(account, True)
    move_pet(pet, point)
    return pet


def list_nearby_pets(account, pet):
    return account.get(f"/devices/{pet.id}/nearby-pets").json()


def list_nearby_names(account, pet):
    return [nearby_pet["petName"] for nearby_pet in list_nearby_pets(account, pet)]


def list_friends(account, device):
    return account.get(f"/devices/{device.id}/friends").json()


def request_friendship(account, pet, peer):
    return account.post(f"/devices/{pet.id}/friends", json={"toDeviceId": str(peer.id)})


def answer_request(account, pet, link, state):
    return account.patch(f"/devices/{pet.id}/friends/{link['id']}", json={"state": state})


def delete_link(account, device, link):
    return account.delete(f"/devices/{device.id}/friends/{link['id']}")


def block_pet(account, pet, peer):
    return account.post(f"/devices/{pet.id}/pet-blocks", json={"deviceId": str(peer.id)})


def create_watch(account, name, *, has_extension=True):
    """The watch has no pending command."""
    watch = create_device(account, DeviceType.WATCH, name=name)
    if has_extension:
        report_telemetry(watch, declared_capabilities=frozenset({Capability.FRIEND_TEXT}))
    acknowledge_commands(watch)
    return watch


def shake_watch(watch, point=HOME, *, network_ids=(), **fix_fields):
    fix = create_fix(point, **fix_fields) if point else None
    return send_request(watch, Shake(fix, frozenset(network_ids)))


def pair_watches(first, second):
    shake_watch(first)
    shake_watch(second)
    acknowledge_commands(first)
    acknowledge_commands(second)
