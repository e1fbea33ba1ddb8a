from datetime import UTC, datetime
from email.message import EmailMessage

import pytest

from keepsight.features.alarms.models import Alarm, AlarmType
from keepsight.features.devices.models import Device, DeviceType
from keepsight.features.notifications.wording import compose_alarm_message

ALARM_TIME = datetime(2027, 1, 12, 7, 15, tzinfo=UTC)
PREVIOUS_DAY_TIME = datetime(2027, 1, 11, 13, 5, tzinfo=UTC)


def compose_message(alarm_type, *, name="Mila", device_type=DeviceType.WATCH, fix_at=ALARM_TIME, **fields):
    alarm = Alarm(type=alarm_type, ts=ALARM_TIME, lat=50.0, lon=10.0, fix_at=fix_at, **fields)
    return compose_alarm_message(alarm, Device(name=name, type=device_type, time_zone="Europe/Berlin"))


def test_message_has_the_local_time_and_a_map_link():
    assert compose_message(AlarmType.SOS).text.splitlines() == [
        "Keepsight: SOS from Mila.",
        "Time: 08:15 on 12 January.",
        "Location: https://yandex.com/maps/?pt=10.00000,50.00000&z=16",
    ]


def test_message_without_a_fix_says_so():
    assert compose_message(AlarmType.SOS, fix_at=None).text.endswith("No location has been reported yet.")


def test_school_late_with_an_old_fix_says_no_signal_and_when_last_seen():
    """Edge case: a watch was last at school yesterday and is silent at 08:15."""
    assert compose_message(AlarmType.SCHOOL_LATE, fix_at=PREVIOUS_DAY_TIME).text.splitlines() == [
        "Keepsight: No signal from Mila's watch at school time.",
        "Time: 08:15 on 12 January.",
        "There is no signal, so the arrival at school cannot be confirmed.",
        "Last seen at 14:05 on 11 January, here: https://yandex.com/maps/?pt=10.00000,50.00000&z=16",
    ]


def test_school_late_with_a_current_fix_says_not_arrived():
    assert compose_message(AlarmType.SCHOOL_LATE).subject == "Mila has not arrived at school"


def test_offline_message_says_when_contact_ended():
    message = compose_message(AlarmType.DEVICE_OFFLINE, last_seen_at=PREVIOUS_DAY_TIME)

    assert "No contact since 14:05 on 11 January." in message.text


@pytest.mark.parametrize("name", ["<b>Rex</b>", "=1+1", "{place}", "Шарик 🐕"])
def test_device_name_stays_text(name):
    """Edge case: a device named like markup or a formula."""
    message = compose_message(AlarmType.FENCE_OUT, name=name, device_type=DeviceType.PET, place_name="Garden")

    assert message.subject == f"{name} left Garden"


def test_name_with_a_line_separator_gives_a_valid_header():
    email = EmailMessage()

    email["Subject"] = compose_message(AlarmType.SOS, name="Mila\u2028Rose").subject

    assert email["Subject"] == "SOS from Mila Rose"
