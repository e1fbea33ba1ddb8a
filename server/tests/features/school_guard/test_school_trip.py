from keepsight.features.positions.models import PositionSource
from tests.support.hardware import HOME, report_route
from tests.support.monitoring import get_place, list_alarm_types, list_alarms
from tests.support.school_guard import SCHOOL, STREET, get_today, save_guard


def test_one_fix_at_school_raises_the_arrival_alarm(owner, watch, clock):
    save_guard(owner, watch)

    report_route(watch, clock, [HOME, STREET, SCHOOL])

    assert [(alarm.type, alarm.place_name) for alarm in list_alarms(watch)] == [("schoolArrive", "School")]


def test_inaccurate_fixes_raise_no_arrival_alarm(owner, watch, clock):
    save_guard(owner, watch)

    report_route(watch, clock, [(50.045, 10.0)] * 2, source=PositionSource.LBS, accuracy_m=3500)

    assert list_alarm_types(watch) == []


def test_two_fixes_outside_raise_the_departure_alarm(owner, watch, clock):
    save_guard(owner, watch)

    report_route(watch, clock, [SCHOOL, SCHOOL, STREET, STREET, STREET])

    assert list_alarm_types(watch) == ["schoolArrive", "schoolLeave"]


def test_one_fix_outside_raises_no_departure_alarm(owner, watch, clock):
    save_guard(owner, watch)

    report_route(watch, clock, [SCHOOL, STREET, SCHOOL])

    assert list_alarm_types(watch) == ["schoolArrive"]


def test_one_fix_at_home_confirms_the_departure(owner, watch, clock):
    save_guard(owner, watch)

    report_route(watch, clock, [SCHOOL, HOME])

    assert list_alarm_types(watch) == ["schoolArrive", "schoolLeave"]


def test_return_during_school_hours_raises_another_arrival_alarm(owner, watch, clock):
    save_guard(owner, watch)

    report_route(watch, clock, [SCHOOL, STREET, STREET, SCHOOL])

    assert list_alarm_types(watch) == ["schoolArrive", "schoolLeave", "schoolArrive"]


def test_passing_the_school_in_the_evening_raises_no_alarm(owner, watch, clock):
    save_guard(owner, watch)
    clock.advance(hours=10)

    report_route(watch, clock, [STREET, SCHOOL, STREET, STREET])

    assert list_alarm_types(watch) == []


def test_visit_on_a_day_off_raises_no_alarm(owner, watch, clock):
    save_guard(owner, watch, days=[2])

    report_route(watch, clock, [SCHOOL, STREET, STREET])

    assert list_alarm_types(watch) == []


def test_watch_that_fell_silent_at_school_arrives_again_the_next_day(owner, watch, clock):
    save_guard(owner, watch)

    report_route(watch, clock, [SCHOOL, SCHOOL], interval_s=86_400)

    assert list_alarm_types(watch) == ["schoolArrive", "schoolArrive"]


def test_watch_that_fell_silent_at_school_raises_no_departure_alarm_the_next_day(owner, watch, clock):
    save_guard(owner, watch)
    report_route(watch, clock, [SCHOOL])
    clock.advance(days=1)

    report_route(watch, clock, [HOME, HOME])

    assert list_alarm_types(watch) == ["schoolArrive"]


def test_being_at_a_home_inside_the_school_radius_is_no_arrival(owner, watch, clock):
    save_guard(owner, watch, schoolLat=50.0015)

    report_route(watch, clock, [HOME, HOME])

    assert list_alarm_types(watch) == []


def test_guard_created_while_the_child_is_at_school_raises_no_arrival_alarm(owner, watch, clock):
    report_route(watch, clock, [SCHOOL])
    save_guard(owner, watch)

    report_route(watch, clock, [SCHOOL])

    assert list_alarm_types(watch) == []


def test_progress_has_the_four_times_of_the_day(owner, watch, clock):
    save_guard(owner, watch)

    report_route(watch, clock, [HOME, STREET, STREET, SCHOOL, STREET, STREET, HOME], interval_s=600)

    assert get_today(owner, watch) == {
        "date": "2027-01-11",
        "kind": "schoolDay",
        "isLate": False,
        "leftHomeAt": "2027-01-11T09:30:00Z",
        "arrivedAt": "2027-01-11T09:40:00Z",
        "leftSchoolAt": "2027-01-11T10:00:00Z",
        "returnedHomeAt": "2027-01-11T10:10:00Z",
    }


def test_turning_back_home_clears_the_departure_from_home(owner, watch, clock):
    save_guard(owner, watch)

    report_route(watch, clock, [HOME, STREET, STREET, HOME])

    assert get_today(owner, watch)["leftHomeAt"] is None


def test_progress_is_empty_on_the_next_day(owner, watch, clock):
    save_guard(owner, watch)
    report_route(watch, clock, [SCHOOL])

    clock.advance(days=1)

    assert get_today(owner, watch)["arrivedAt"] is None


def test_moving_the_home_keeps_the_arrival_time(owner, watch, clock):
    save_guard(owner, watch)
    report_route(watch, clock, [SCHOOL] * 25, interval_s=60)

    assert save_guard(owner, watch, homeLat=49.9)["today"]["arrivedAt"] == "2027-01-11T09:01:00Z"


def test_school_is_the_place_since_the_arrival(owner, watch, clock):
    save_guard(owner, watch)

    report_route(watch, clock, [HOME, SCHOOL, SCHOOL], interval_s=60)

    assert get_place(owner, watch) == {"name": "School", "enteredAt": "2027-01-11T09:02:00Z", "leftAt": None}


def test_home_is_the_place_that_was_left_on_the_way_to_school(owner, watch, clock):
    save_guard(owner, watch)

    report_route(watch, clock, [HOME, STREET, STREET], interval_s=60)

    assert get_place(owner, watch) == {"name": "Home", "enteredAt": None, "leftAt": "2027-01-11T09:03:00Z"}
