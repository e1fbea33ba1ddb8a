"""Requests and inspects commands through the API."""

from concurrent.futures import ThreadPoolExecutor

from keepsight.features.commands.tasks import expire_commands
from keepsight.jobs.timers import run_timer
from tests.support.hardware import acknowledge_commands


def request_command(account, device, kind, **params):
    return account.post(f"/devices/{device.id}/commands", json={"kind": kind, "params": params})


def list_commands(account, device, kind):
    return account.get(f"/devices/{device.id}/commands", params={"kind": kind}).json()


def get_latest_command(account, device, kind):
    return list_commands(account, device, kind)[0]


def cancel_command(account, device, command):
    return account.post(f"/devices/{device.id}/commands/{command['id']}/cancel")


def advance_and_expire(clock, **duration):
    clock.advance(**duration)
    run_timer(expire_commands)


def receive_instructions(device, instruction_class):
    """Acknowledge every sendable command, and return the instructions of `instruction_class`."""
    return [instruction for instruction in acknowledge_commands(device) if isinstance(instruction, instruction_class)]


def post_concurrently(account, url, bodies):
    """Return the sorted status codes of one parallel request per body."""
    with ThreadPoolExecutor(len(bodies)) as executor:
        return sorted(executor.map(lambda body: account.post(url, json=body).status_code, bodies))
