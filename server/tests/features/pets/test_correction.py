from datetime import timedelta

import pytest

from keepsight.config import get_settings
from keepsight.features.commands.instructions import Correct
from keepsight.features.devices.models import DeviceType
from tests.support.commands import (
    advance_and_expire,
    list_commands,
    post_concurrently,
    receive_instructions,
    request_command,
)
from tests.support.factories import add_viewer, bind_unit
from tests.support.hardware import claim_command, disconnect_device, reconnect_device
from tests.support.pets import declare_extensions


@pytest.fixture
def extended_collar(collar):
    return declare_extensions(collar)


def request_correction(account, device, level=3):
    return request_command(account, device, "correct", level=level)


def request_corrections_a_minute_apart(account, device, clock, count):
    for _ in range(count):
        assert request_correction(account, device).status_code == 201
        advance_and_expire(clock, minutes=1)


def get_quota(account, device):
    return account.get(f"/devices/{device.id}/correction-quota").json()


def test_fourth_correction_in_10_minutes_is_refused_with_the_wait(owner, extended_collar, clock):
    """Acceptance check 9."""
    request_corrections_a_minute_apart(owner, extended_collar, clock, 3)

    response = request_correction(owner, extended_collar)

    assert (response.status_code, response.json()["retryAfterS"]) == (429, 420)


def test_concurrent_requests_store_only_three_corrections(owner, extended_collar):
    """Acceptance check 9, with concurrent requests."""
    bodies = [{"kind": "correct", "params": {"level": 3}}] * 8

    statuses = post_concurrently(owner, f"/devices/{extended_collar.id}/commands", bodies)

    assert statuses == [201] * 3 + [429] * 5
    assert len(list_commands(owner, extended_collar, "correct")) == 3


def test_binding_the_collar_again_does_not_reset_the_limit(owner, extended_collar, clock):
    request_corrections_a_minute_apart(owner, extended_collar, clock, 3)
    owner.delete(f"/devices/{extended_collar.id}")
    rebound_collar = bind_unit(owner, DeviceType.PET, imei=extended_collar.imei)

    error = request_correction(owner, rebound_collar).json()

    assert (error["code"], error["retryAfterS"]) == ("correction_limit", 420)


def test_one_correction_is_allowed_when_the_oldest_leaves_the_window(owner, extended_collar, clock):
    request_corrections_a_minute_apart(owner, extended_collar, clock, 3)

    clock.advance(minutes=7)

    assert [request_correction(owner, extended_collar).status_code for _ in range(2)] == [201, 429]


@pytest.mark.parametrize(("count", "expected_quota"), [(0, (3, None)), (1, (2, None)), (3, (0, 420))])
def test_quota_counts_unanswered_corrections(owner, extended_collar, clock, count, expected_quota):
    request_corrections_a_minute_apart(owner, extended_collar, clock, count)

    quota = get_quota(owner, extended_collar)

    assert (quota["remainingCount"], quota["retryAfterS"]) == expected_quota


def test_deadline_is_10_s_after_the_request(owner, extended_collar, clock):
    request_time = clock.now
    request_correction(owner, extended_collar, level=2)
    clock.advance(seconds=4)

    assert receive_instructions(extended_collar, Correct) == [Correct(2, request_time + timedelta(seconds=10))]


def test_offline_collar_gets_no_correction(owner, extended_collar):
    disconnect_device(extended_collar)

    assert request_correction(owner, extended_collar).json()["code"] == "device_offline"


def test_unanswered_correction_is_not_resent_after_a_reconnect(owner, extended_collar):
    request_correction(owner, extended_collar)
    assert claim_command(extended_collar)

    reconnect_device(extended_collar)

    assert claim_command(extended_collar) is None


@pytest.mark.parametrize("level", [0, 6])
def test_level_outside_1_to_5_is_refused(owner, extended_collar, level):
    assert request_correction(owner, extended_collar, level).status_code == 422


def test_viewer_cannot_correct(other_account, extended_collar):
    add_viewer(extended_collar, other_account)

    assert request_correction(other_account, extended_collar).status_code == 403


def test_stock_collar_cannot_correct(owner, collar):
    assert request_correction(owner, collar).json()["code"] == "unsupported_feature"


def test_child_watch_cannot_correct_whatever_it_declares(owner, watch):
    assert request_correction(owner, declare_extensions(watch)).json()["code"] == "unsupported_feature"


def test_setting_disables_corrections(owner, extended_collar, monkeypatch):
    monkeypatch.setattr(get_settings(), "correction_enabled", False)

    assert request_correction(owner, extended_collar).json()["code"] == "unsupported_feature"
    assert get_quota(owner, extended_collar)["isEnabled"] is False
