from keepsight.features.alarms import read_state
from keepsight.features.alarms.models import AlarmType
from tests.support.alarms import create_alarm, list_feed, remove_viewer
from tests.support.factories import add_viewer


def get_unread_summary(account):
    return account.get("/alarms/unread").json()


def list_read_flags(account):
    return [alarm["read"] for alarm in list_feed(account)]


def test_read_state_is_per_user(owner, vehicle, other_account):
    add_viewer(vehicle, other_account)
    alarm = create_alarm(vehicle)

    other_account.patch(f"/alarms/{alarm.id}", json={"read": True})

    assert (list_read_flags(owner), list_read_flags(other_account)) == ([False], [True])


def test_marking_unread_affects_only_the_caller(owner, vehicle, other_account):
    alarm = create_alarm(vehicle)
    add_viewer(vehicle, other_account)
    owner.patch(f"/alarms/{alarm.id}", json={"read": True})

    owner.patch(f"/alarms/{alarm.id}", json={"read": False})

    assert (list_read_flags(owner), list_read_flags(other_account)) == ([False], [True])


def test_non_member_cannot_update_an_alarm(vehicle, other_account):
    alarm = create_alarm(vehicle)

    assert other_account.patch(f"/alarms/{alarm.id}", json={"read": False}).status_code == 404


def test_new_viewer_has_no_unread_backlog(watch, other_account):
    create_alarm(watch, AlarmType.SOS)

    add_viewer(watch, other_account)

    assert get_unread_summary(other_account) == {"totalCount": 0, "countsByDevice": {}, "latestSos": None}


def test_removed_viewer_has_no_unread_alarms(watch, other_account):
    add_viewer(watch, other_account)
    create_alarm(watch, AlarmType.SOS)

    remove_viewer(watch, other_account)

    assert get_unread_summary(other_account) == {"totalCount": 0, "countsByDevice": {}, "latestSos": None}


def test_summary_counts_per_device(owner, vehicle, watch, collar):
    for device in (vehicle, vehicle, watch):
        create_alarm(device)

    summary = get_unread_summary(owner)

    assert (summary["totalCount"], summary["countsByDevice"]) == (3, {str(vehicle.id): 2, str(watch.id): 1})


def test_count_stops_at_the_cap(owner, vehicle, monkeypatch):
    monkeypatch.setattr(read_state, "MAX_UNREAD_COUNT", 2)
    for _ in range(3):
        create_alarm(vehicle)

    assert get_unread_summary(owner)["totalCount"] == 2


def test_summary_has_the_newest_unread_sos(owner, watch, clock):
    alarms = []
    for _ in range(3):
        clock.advance(minutes=2)
        alarms.append(create_alarm(watch, AlarmType.SOS))

    owner.patch(f"/alarms/{alarms[2].id}", json={"read": True})

    assert get_unread_summary(owner)["latestSos"]["id"] == str(alarms[1].id)


def test_mark_all_read_affects_only_the_caller(owner, vehicle, watch, other_account):
    add_viewer(vehicle, other_account)
    create_alarm(vehicle)
    create_alarm(watch)

    owner.post("/alarms/mark-read", json={})

    assert (list_read_flags(owner), list_read_flags(other_account)) == ([True, True], [False])


def test_mark_all_read_follows_the_filters(owner, vehicle, watch):
    matching_alarm = create_alarm(vehicle, AlarmType.LOW_BATTERY)
    create_alarm(vehicle, AlarmType.VIBRATION)
    create_alarm(watch, AlarmType.LOW_BATTERY)

    owner.post("/alarms/mark-read", json={"deviceId": str(vehicle.id), "type": "lowBattery"})

    assert [alarm["id"] for alarm in list_feed(owner) if alarm["read"]] == [str(matching_alarm.id)]
