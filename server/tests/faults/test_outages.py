"""Each test interrupts one component while simulators send, and compares the outcome with EXPECTED_OUTCOME."""

from contextlib import contextmanager

import pytest

from benchmarks.deployment import poll_until
from dev.simulators.base import ReplyMode
from dev.town import HOME, OFFICE
from tests.support.live_fleet import run_live_fleet
from tests.support.private_stores import PrivatePostgresql, PrivateRedis, run_private_server
from tests.support.processes import run_deployment

FENCE = {"name": "Home", "shape": "circle", "points": [HOME], "radiusM": 200, "onEnter": True, "onExit": True}
EXPECTED_OUTCOME = {
    "lost_alarm_types": set(),
    "lost_clip_durations_ms": set(),
    "fence_alarm_types": ["fenceOut", "fenceIn", "fenceOut"],
    "fuel_cut_count": 1,
    "correction_count": 1,
}


def move_tracker(fleet, coordinate):
    """Return after the two fixes that confirm a crossing."""
    fleet.portal.call(fleet.tracker.jump_to, coordinate)
    fleet.portal.call(fleet.tracker.report_position)


def list_fence_alarm_types(fleet):
    return [name for name in fleet.list_alarm_types(fleet.tracker) if name.startswith("fence")]


def count_commands(simulator, prefix):
    return sum(text.startswith(prefix) for text in list(simulator.received_commands))


def list_clip_durations_ms(fleet):
    watch_id = fleet.get_device(fleet.watch)["id"]
    (thread,) = (thread for thread in fleet.get_json("/threads") if thread["deviceId"] == watch_id)
    path = f"/threads/{thread['id']}/messages"
    pages = [fleet.get_json(path)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(fleet.get_json(path, cursor=cursor))
    messages = [message for page in pages for message in page["items"]]
    playable = [message for message in messages if fleet.client.get(f"{path}/{message['id']}/audio").is_success]
    return [round(message["durationMs"], -2) for message in playable]


def send_unanswered_commands(fleet):
    """A command that was sent and never answered is the one that a recovery could repeat."""
    for simulator, setup_kind in ((fleet.tracker, "locate"), (fleet.collar, "playRingtone")):
        fleet.wait_for_ack(simulator, fleet.send_command(simulator, setup_kind))
        simulator.reply_mode = ReplyMode.SILENT
    fleet.send_command(fleet.tracker, "cutFuel")
    fleet.send_command(fleet.collar, "correct", level=1)
    poll_until(lambda: count_commands(fleet.tracker, "RELAY,1") and count_commands(fleet.collar, "CORRECT"))
    fleet.tracker.reply_mode = fleet.collar.reply_mode = ReplyMode.NORMAL


def run_outage(fleet, outage):
    """Cross a fence just before, during and after `outage`, which is a context manager."""
    tracker, watch = fleet.tracker, fleet.watch
    poll_until(lambda: fleet.get_device(tracker)["lastPosition"])
    fleet.client.post(f"{fleet.paths[tracker]}/fences", json=FENCE).raise_for_status()
    clips = fleet.portal.start_task_soon(watch.send_clips)
    send_unanswered_commands(fleet)
    poll_until(lambda: watch.acknowledged_durations_ms)
    move_tracker(fleet, OFFICE)
    # An ack follows the commit of every earlier frame of its connection.
    fleet.portal.call(tracker.raise_alarm, "vibration")
    poll_until(lambda: tracker.acknowledged_alarm_types)

    with outage:
        fleet.portal.call(tracker.raise_alarm, "sos")
        move_tracker(fleet, HOME)

    clip_count = len(watch.acknowledged_durations_ms)
    poll_until(lambda: "fenceIn" in list_fence_alarm_types(fleet))
    move_tracker(fleet, OFFICE)
    poll_until(lambda: list_fence_alarm_types(fleet)[-1] == "fenceOut")
    poll_until(lambda: len(watch.acknowledged_durations_ms) > clip_count)
    clips.cancel()
    # Commands are delivered in order, so a repeated one would arrive before these.
    fleet.wait_for_ack(tracker, fleet.send_command(tracker, "locate"))
    fleet.wait_for_ack(fleet.collar, fleet.send_command(fleet.collar, "playRingtone"))
    return {
        "lost_alarm_types": set(tracker.acknowledged_alarm_types) - set(fleet.list_alarm_types(tracker)),
        "lost_clip_durations_ms": set(watch.acknowledged_durations_ms) - set(list_clip_durations_ms(fleet)),
        "fence_alarm_types": list_fence_alarm_types(fleet),
        "fuel_cut_count": count_commands(tracker, "RELAY,1"),
        "correction_count": count_commands(fleet.collar, "CORRECT"),
    }


@contextmanager
def kill_and_restart(deployment, role):
    (process,) = deployment.list_running_processes(role)
    process.kill()
    yield
    poll_until(deployment.start_process(role).is_ready)


@contextmanager
def stop_and_restart(server):
    server.stop()
    yield
    server.start()


@pytest.mark.parametrize("role", ["gateway", "worker", "api"])
def test_sigkill_loses_and_repeats_nothing(fleet, role):
    assert run_outage(fleet, kill_and_restart(fleet.deployment, role)) == EXPECTED_OUTCOME


@pytest.mark.parametrize("variable_name", ["DATABASE_URL", "REDIS_URL"])
def test_store_restart_loses_and_repeats_nothing(tmp_path, inbox, variable_name):
    with run_private_server(PrivatePostgresql) as postgresql, run_private_server(PrivateRedis) as redis:
        servers = {"DATABASE_URL": postgresql, "REDIS_URL": redis}
        variables = {name: server.url for name, server in servers.items()} | {"SMTP_URL": inbox.url}
        with run_deployment(tmp_path, variables) as deployment, run_live_fleet(deployment, inbox) as fleet:
            assert run_outage(fleet, stop_and_restart(servers[variable_name])) == EXPECTED_OUTCOME
