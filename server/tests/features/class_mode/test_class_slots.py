import pytest
from hypothesis import given
from hypothesis import strategies as st

from keepsight.features.class_mode.models import ClassSlot
from keepsight.features.commands.instructions import SetClassMode, SilentSlot
from tests.support.commands import get_latest_command, post_concurrently, receive_instructions
from tests.support.factories import add_viewer

SCHOOL_MORNING = {"days": [1, 2, 3, 4, 5], "start": "08:00", "end": "12:00", "enabled": True}


def add_slot(account, device, **fields):
    return account.post(f"/devices/{device.id}/class-slots", json=SCHOOL_MORNING | fields)


def get_slot_url(slot):
    return f"/devices/{slot['deviceId']}/class-slots/{slot['id']}"


def test_saved_slot_is_enabled_and_queues_a_command(owner, watch):
    """Acceptance check 8."""
    add_slot(owner, watch)

    assert [slot["enabled"] for slot in owner.get(f"/devices/{watch.id}/class-slots").json()] == [True]
    assert get_latest_command(owner, watch, "classMode")["state"] == "queued"


def test_only_enabled_slots_are_sent(owner, watch):
    add_slot(owner, watch)
    afternoon = add_slot(owner, watch, start="13:00", end="15:00").json()

    owner.patch(get_slot_url(afternoon), json={"enabled": False})

    assert receive_instructions(watch, SetClassMode) == [SetClassMode((SilentSlot((1, 2, 3, 4, 5), "08:00", "12:00"),))]


def test_deleting_the_last_slot_clears_the_watch(owner, watch):
    slot = add_slot(owner, watch).json()
    receive_instructions(watch, SetClassMode)

    owner.delete(get_slot_url(slot))

    assert receive_instructions(watch, SetClassMode) == [SetClassMode(())]


@pytest.mark.parametrize("fields", [{"end": "08:00"}, {"end": "07:00"}, {"end": "24:00"}, {"days": []}, {"days": [0]}])
def test_invalid_slot_is_refused(owner, watch, fields):
    assert add_slot(owner, watch, **fields).status_code == 422


@pytest.mark.parametrize(
    ("fields", "status_code"),
    [({"start": "11:59", "end": "13:00"}, 409), ({"start": "12:00", "end": "13:00"}, 201), ({"days": [6]}, 201)],
)
def test_slot_is_refused_only_if_it_overlaps(owner, watch, fields, status_code):
    add_slot(owner, watch)

    assert add_slot(owner, watch, **fields).status_code == status_code


def test_edit_into_an_overlap_is_refused(owner, watch):
    add_slot(owner, watch)
    slot = add_slot(owner, watch, days=[6]).json()

    assert owner.patch(get_slot_url(slot), json={"days": [5, 6]}).json()["code"] == "class_slot_overlap"


def test_limit_of_4_holds_under_concurrent_requests(owner, watch):
    bodies = [SCHOOL_MORNING | {"days": [day]} for day in range(1, 8)]

    assert post_concurrently(owner, f"/devices/{watch.id}/class-slots", bodies) == [201] * 4 + [409] * 3


def test_collar_has_no_class_mode(owner, collar):
    assert add_slot(owner, collar).json()["code"] == "unsupported_feature"


def test_viewer_cannot_add_a_slot(other_account, watch):
    add_viewer(watch, other_account)

    assert add_slot(other_account, watch).status_code == 403


day_sets = st.sets(st.integers(1, 7), min_size=1)
minute_ranges = st.lists(st.integers(0, 47).map(lambda index: index * 30), min_size=2, max_size=2, unique=True).map(
    sorted
)


def build_slot(days, minute_range):
    start, end = (f"{minute // 60:02d}:{minute % 60:02d}" for minute in minute_range)
    return ClassSlot(days=sorted(days), start=start, end=end)


def list_week_minutes(days, minute_range):
    return {(day, minute) for day in days for minute in range(*minute_range)}


@given(st.tuples(day_sets, minute_ranges), st.tuples(day_sets, minute_ranges))
def test_slots_overlap_exactly_when_they_share_a_minute(first, second):
    shared_minutes = list_week_minutes(*first) & list_week_minutes(*second)

    assert build_slot(*first).overlaps(build_slot(*second)) == bool(shared_minutes)
