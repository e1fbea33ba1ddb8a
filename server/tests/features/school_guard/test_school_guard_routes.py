import pytest

from tests.support.factories import add_viewer
from tests.support.hardware import report_route
from tests.support.monitoring import get_place
from tests.support.school_guard import GUARD_SETTINGS, SCHOOL, put_guard, save_guard


def get_guard(account, device):
    return account.get(f"/devices/{device.id}/school-guard").json()


def test_new_watch_has_no_guard(owner, watch):
    assert get_guard(owner, watch) is None


def test_saved_settings_are_returned(owner, watch):
    save_guard(owner, watch)

    assert get_guard(owner, watch).items() >= GUARD_SETTINGS.items()


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"end": "10:00"}, "end"),
        ({"days": []}, "days"),
        ({"schoolLat": 91}, "schoolLat"),
        ({"holidayStart": "2027-02-01"}, "holidayEnd"),
        ({"holidayStart": "2027-02-02", "holidayEnd": "2027-02-01"}, "holidayEnd"),
    ],
)
def test_invalid_settings_are_refused_with_their_field(owner, watch, fields, invalid_field):
    response = put_guard(owner, watch, **fields)

    assert (response.status_code, list(response.json()["fields"])) == (422, [invalid_field])


def test_vehicle_cannot_have_a_guard(owner, vehicle):
    assert put_guard(owner, vehicle).json()["code"] == "unsupported_feature"


def test_viewer_reads_the_guard(owner, other_account, watch):
    guard = save_guard(owner, watch)
    add_viewer(watch, other_account)

    assert get_guard(other_account, watch) == guard


def test_viewer_cannot_change_the_guard(other_account, watch):
    add_viewer(watch, other_account)

    assert put_guard(other_account, watch).status_code == 403


def test_deleting_the_guard_clears_the_place(owner, watch, clock):
    save_guard(owner, watch)
    report_route(watch, clock, [SCHOOL])

    owner.delete(f"/devices/{watch.id}/school-guard")

    assert (get_guard(owner, watch), get_place(owner, watch)) == (None, None)
