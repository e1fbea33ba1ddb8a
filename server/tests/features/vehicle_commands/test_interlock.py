from datetime import timedelta

import pytest

from keepsight.features.commands.instructions import Locate, SetFuelCut
from keepsight.features.positions.models import PositionSource
from tests.support.commands import advance_and_expire, get_latest_command, receive_instructions, request_command
from tests.support.hardware import HOME, create_fix, disconnect_device, reconnect_device, report_telemetry


def try_cut(owner, vehicle):
    """Request a cut, let the tracker answer, and return the command's state and hold reason."""
    request_command(owner, vehicle, "cutFuel")
    receive_instructions(vehicle, SetFuelCut)
    command = get_latest_command(owner, vehicle, "cutFuel")
    return command["state"], command["holdReason"]


@pytest.mark.parametrize(
    ("age_s", "speed_kmh", "ignition_on", "expected"),
    [
        (29, 20, True, ("acked", None)),
        (30, 0, True, ("queued", "awaitingFix")),
        (0, 21, True, ("queued", "tooFast")),
        (600, 0, True, ("queued", "awaitingFix")),
        (600, 0, None, ("queued", "awaitingFix")),
        (600, 0, False, ("acked", None)),
        (0, 90, False, ("queued", "tooFast")),
        (600, 90, False, ("queued", "awaitingFix")),
    ],
)
def test_cut_depends_on_fix_age_speed_and_ignition(owner, vehicle, clock, age_s, speed_kmh, ignition_on, expected):
    report_telemetry(vehicle, fix=create_fix(HOME, speed_kmh=speed_kmh), ignition_on=ignition_on)
    clock.advance(seconds=age_s)

    assert try_cut(owner, vehicle) == expected


def test_cut_without_any_fix_is_held(owner, vehicle):
    report_telemetry(vehicle, ignition_on=False)

    assert try_cut(owner, vehicle) == ("queued", "awaitingFix")


def test_ignition_report_of_an_earlier_connection_does_not_count(owner, vehicle, clock):
    report_telemetry(vehicle, fix=create_fix(HOME), ignition_on=False)
    clock.advance(minutes=10)
    reconnect_device(vehicle)

    assert try_cut(owner, vehicle) == ("queued", "awaitingFix")


@pytest.mark.parametrize(("gps_fixed", "expected"), [(True, ("queued", "awaitingFix")), (False, ("acked", None))])
def test_fix_of_an_earlier_connection_counts_only_without_gps(owner, vehicle, clock, gps_fixed, expected):
    report_telemetry(vehicle, fix=create_fix(HOME))
    clock.advance(minutes=10)
    reconnect_device(vehicle)

    report_telemetry(vehicle, ignition_on=False, gps_fixed=gps_fixed)

    assert try_cut(owner, vehicle) == expected


@pytest.mark.parametrize("offset", [timedelta(minutes=-5), timedelta(seconds=50), timedelta(days=2000)])
def test_just_received_fix_with_another_timestamp_is_not_fresh(owner, vehicle, clock, offset):
    report_telemetry(vehicle, fix=create_fix(HOME, ts=clock.now + offset))

    assert try_cut(owner, vehicle) == ("queued", "awaitingFix")


def test_fix_from_a_fast_clock_does_not_become_fresh_later(owner, vehicle, clock):
    report_telemetry(vehicle, fix=create_fix(HOME, ts=clock.now + timedelta(seconds=50)))
    clock.advance(seconds=60)

    assert try_cut(owner, vehicle) == ("queued", "awaitingFix")


def test_heartbeat_does_not_make_a_fix_from_a_fast_clock_fresh(owner, vehicle, clock):
    report_telemetry(vehicle, fix=create_fix(HOME, ts=clock.now + timedelta(seconds=50)))
    clock.advance(seconds=60)

    report_telemetry(vehicle, ignition_on=True)

    assert try_cut(owner, vehicle) == ("queued", "awaitingFix")


def test_cell_fix_does_not_prove_a_low_speed(owner, vehicle):
    report_telemetry(vehicle, fix=create_fix(HOME, source=PositionSource.LBS))

    assert try_cut(owner, vehicle) == ("queued", "awaitingFix")


def test_cut_queued_offline_is_not_sent_at_90_kmh(owner, vehicle, clock):
    report_telemetry(vehicle, fix=create_fix(HOME), ignition_on=False)
    disconnect_device(vehicle)
    request_command(owner, vehicle, "cutFuel")
    advance_and_expire(clock, minutes=8)

    reconnect_device(vehicle)
    cuts_before_fix = receive_instructions(vehicle, SetFuelCut)
    report_telemetry(vehicle, fix=create_fix(HOME, speed_kmh=90), ignition_on=True)

    assert cuts_before_fix + receive_instructions(vehicle, SetFuelCut) == []


def test_held_cut_is_sent_after_a_slow_fix(owner, vehicle, clock):
    report_telemetry(vehicle, fix=create_fix(HOME, speed_kmh=90))
    try_cut(owner, vehicle)
    clock.advance(seconds=60)

    report_telemetry(vehicle, fix=create_fix(HOME, speed_kmh=5))

    assert receive_instructions(vehicle, SetFuelCut) == [SetFuelCut(is_cut=True)]


def test_held_cut_requests_one_fix_per_20_s(owner, vehicle, clock):
    request_command(owner, vehicle, "cutFuel")
    fix_requests = []

    for _ in range(60):
        fix_requests += receive_instructions(vehicle, Locate)
        clock.advance(seconds=1)

    assert len(fix_requests) == 3


def test_held_cut_expires_with_its_hold_reason(owner, vehicle, clock):
    report_telemetry(vehicle, fix=create_fix(HOME, speed_kmh=90))
    try_cut(owner, vehicle)

    advance_and_expire(clock, seconds=120)

    command = get_latest_command(owner, vehicle, "cutFuel")
    assert (command["state"], command["holdReason"]) == ("expired", "tooFast")
