from dataclasses import replace

from keepsight.features.alarms.models import AlarmType
from keepsight.integrations import get_integrations, set_integrations
from tests.support.alarms import create_alarm, list_feed, list_feed_types
from tests.support.factories import add_viewer


def test_each_member_gets_a_push_with_the_api_form(owner, vehicle, other_account, outbox):
    add_viewer(vehicle, other_account)

    create_alarm(vehicle, AlarmType.FENCE_OUT)

    [expected_alarm] = list_feed(owner)
    assert outbox.pushes == [(owner.user.id, expected_alarm), (other_account.user.id, expected_alarm)]


def test_muted_type_is_in_the_feed_but_not_pushed(owner, vehicle, outbox):
    owner.patch("/me", json={"mutedAlarmTypes": ["fenceOut"]})

    create_alarm(vehicle, AlarmType.FENCE_OUT)

    assert (list_feed_types(owner), outbox.pushes) == (["fenceOut"], [])


def test_alarm_is_raised_without_a_push_sender(owner, vehicle):
    set_integrations(replace(get_integrations(), push=None))

    create_alarm(vehicle, AlarmType.FENCE_OUT)

    assert list_feed_types(owner) == ["fenceOut"]
