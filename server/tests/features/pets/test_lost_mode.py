import pytest

from keepsight.features.commands.instructions import SetReportInterval
from keepsight.features.pets.tasks import stop_expired_lost_modes
from keepsight.jobs.timers import run_timer
from tests.support.commands import advance_and_expire, receive_instructions, request_command
from tests.support.events import open_event_stream, receive_event
from tests.support.factories import add_viewer
from tests.support.hardware import acknowledge_commands, disconnect_device, reconnect_device


@pytest.fixture
def lost_collar(owner, collar):
    """In lost mode from 09:00. The owner's interval is 120 s."""
    request_command(owner, collar, "setInterval", intervalS=120)
    acknowledge_commands(collar)
    owner.put(f"/devices/{collar.id}/lost-mode")
    acknowledge_commands(collar)
    return collar


def advance_and_run_timers(clock, **duration):
    advance_and_expire(clock, **duration)
    run_timer(stop_expired_lost_modes)


def get_end_time(account, device):
    return account.get(f"/devices/{device.id}").json()["lostModeUntil"]


def extend_lost_mode(account, device):
    return account.post(f"/devices/{device.id}/lost-mode/extend")


def test_start_sets_a_10_s_interval(owner, collar):
    owner.put(f"/devices/{collar.id}/lost-mode")

    assert receive_instructions(collar, SetReportInterval) == [SetReportInterval(10)]


def test_start_publishes_the_end_time(owner, collar):
    with open_event_stream(owner) as socket:
        owner.put(f"/devices/{collar.id}/lost-mode")

        assert receive_event(socket, "device")["payload"]["lostModeUntil"] == "2027-01-11T09:30:00Z"


def test_lost_mode_lasts_until_its_end_time(owner, lost_collar, clock):
    advance_and_run_timers(clock, minutes=29, seconds=59)

    assert get_end_time(owner, lost_collar) == "2027-01-11T09:30:00Z"


def test_owner_interval_returns_after_30_minutes(owner, lost_collar, clock):
    advance_and_run_timers(clock, minutes=30)

    assert get_end_time(owner, lost_collar) is None
    assert receive_instructions(lost_collar, SetReportInterval) == [SetReportInterval(120)]


def test_offline_collar_reverts_when_it_reconnects_hours_later(lost_collar, clock):
    disconnect_device(lost_collar)
    advance_and_run_timers(clock, minutes=30)
    advance_and_run_timers(clock, hours=3)

    reconnect_device(lost_collar)

    assert receive_instructions(lost_collar, SetReportInterval) == [SetReportInterval(120)]


def test_extend_adds_30_minutes(owner, lost_collar, clock):
    clock.advance(minutes=20)

    extend_lost_mode(owner, lost_collar)

    assert get_end_time(owner, lost_collar) == "2027-01-11T10:00:00Z"


def test_at_most_2_hours_remain_after_extensions(owner, lost_collar):
    for _ in range(5):
        extend_lost_mode(owner, lost_collar)

    assert get_end_time(owner, lost_collar) == "2027-01-11T11:00:00Z"


def test_repeated_start_keeps_an_extension(owner, lost_collar):
    extend_lost_mode(owner, lost_collar)

    owner.put(f"/devices/{lost_collar.id}/lost-mode")

    assert get_end_time(owner, lost_collar) == "2027-01-11T10:00:00Z"


def test_stop_restores_the_owner_interval(owner, lost_collar):
    owner.delete(f"/devices/{lost_collar.id}/lost-mode")

    assert receive_instructions(lost_collar, SetReportInterval) == [SetReportInterval(120)]


def test_viewer_cannot_start_lost_mode(other_account, collar):
    add_viewer(collar, other_account)

    assert other_account.put(f"/devices/{collar.id}/lost-mode").status_code == 403
