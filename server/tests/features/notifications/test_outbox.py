from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select, update

from keepsight.database import open_transaction
from keepsight.features.alarms.models import AlarmType
from keepsight.features.devices.models import DeviceType
from keepsight.features.notifications import outbox as notification_outbox
from keepsight.features.notifications.models import AlarmNotification
from keepsight.features.notifications.tasks import sweep_notifications
from keepsight.features.users.models import User
from keepsight.integrations.mail import MailUnavailableError
from keepsight.jobs.timers import run_timer
from tests.support.alarms import create_alarm, remove_viewer
from tests.support.factories import add_viewer, create_account, create_device
from tests.support.hardware import report_telemetry


def sweep_after(clock, **duration):
    clock.advance(**duration)
    run_timer(sweep_notifications)


def list_recipients(outbox):
    return sorted(message.to for message in outbox.messages)


def count_notifications():
    with open_transaction() as session:
        return session.scalar(select(func.count()).select_from(AlarmNotification))


def refuse_mail(**_):
    raise MailUnavailableError("the test refuses every e-mail")


def test_sos_is_sent_at_once_to_each_member_by_mail_or_sms(client, watch, outbox):
    add_viewer(watch, create_account(client, "+4915100000001"))

    report_telemetry(watch, alarm_types=(AlarmType.SOS,))

    assert list_recipients(outbox) == ["+4915100000001", "owner@example.com"]


def test_sos_is_not_throttled(watch, outbox, clock):
    create_alarm(watch, AlarmType.SOS)
    clock.advance(minutes=2)

    create_alarm(watch, AlarmType.SOS)

    assert len(outbox.messages) == 2


def test_sweep_sends_an_sos_whose_job_was_lost(watch, outbox, clock, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(notification_outbox, "enqueue_job", lambda *_: None)
        create_alarm(watch, AlarmType.SOS)

    sweep_after(clock, seconds=2)

    assert list_recipients(outbox) == ["owner@example.com"]


@pytest.mark.parametrize(("delay_s", "expected_count"), [(59, 0), (60, 1)])
def test_unread_urgent_alarm_is_sent_after_60_s(vehicle, outbox, clock, delay_s, expected_count):
    create_alarm(vehicle, AlarmType.POWER_CUT)

    sweep_after(clock, seconds=delay_s)

    assert len(outbox.messages) == expected_count


@pytest.mark.parametrize(
    ("device_type", "is_armed", "expected_types"),
    [
        (DeviceType.VEHICLE, False, {"sos", "powerCut", "schoolLate"}),
        (DeviceType.VEHICLE, True, {"sos", "powerCut", "schoolLate", "fenceOut", "vibration"}),
        (DeviceType.WATCH, False, {"sos", "powerCut", "schoolLate", "fenceOut", "deviceOffline"}),
        (DeviceType.PET, False, {"sos", "powerCut", "schoolLate", "fenceOut", "deviceOffline"}),
    ],
)
def test_only_urgent_types_are_sent(owner, outbox, clock, device_type, is_armed, expected_types):
    device = create_device(owner, device_type)
    report_telemetry(device, armed=is_armed)
    sent_types = set()

    for alarm_type in AlarmType:
        outbox.messages.clear()
        create_alarm(device, alarm_type)
        sweep_after(clock, seconds=60)
        if outbox.messages:
            sent_types.add(alarm_type)

    assert sent_types == expected_types


def test_member_who_read_the_alarm_gets_nothing(owner, vehicle, other_account, outbox, clock):
    add_viewer(vehicle, other_account)
    alarm = create_alarm(vehicle, AlarmType.POWER_CUT)
    owner.patch(f"/alarms/{alarm.id}", json={"read": True})

    sweep_after(clock, seconds=60)

    assert list_recipients(outbox) == ["other@example.com"]


def test_removed_viewer_gets_nothing(vehicle, other_account, outbox, clock):
    add_viewer(vehicle, other_account)
    create_alarm(vehicle, AlarmType.POWER_CUT)
    remove_viewer(vehicle, other_account)

    sweep_after(clock, seconds=60)

    assert list_recipients(outbox) == ["owner@example.com"]


def test_muted_type_is_not_sent(owner, vehicle, outbox, clock):
    create_alarm(vehicle, AlarmType.POWER_CUT)
    owner.patch("/me", json={"mutedAlarmTypes": ["powerCut"]})

    sweep_after(clock, seconds=60)

    assert outbox.messages == []


@pytest.mark.parametrize(("gap_s", "expected_count"), [(599, 1), (600, 2)])
def test_one_device_and_type_is_sent_once_in_10_min(vehicle, outbox, clock, gap_s, expected_count):
    create_alarm(vehicle, AlarmType.POWER_CUT)
    sweep_after(clock, seconds=60)
    clock.advance(seconds=gap_s - 60)
    create_alarm(vehicle, AlarmType.POWER_CUT)

    sweep_after(clock, seconds=60)

    assert len(outbox.messages) == expected_count


def test_throttle_is_per_device_and_type(watch, collar, outbox, clock):
    create_alarm(watch, AlarmType.FENCE_OUT)
    create_alarm(watch, AlarmType.SCHOOL_LATE)
    create_alarm(collar, AlarmType.FENCE_OUT)

    sweep_after(clock, seconds=60)

    assert len(outbox.messages) == 3


def test_throttle_holds_with_concurrent_workers(vehicle, outbox, clock):
    for _ in range(6):
        create_alarm(vehicle, AlarmType.POWER_CUT)
    clock.advance(seconds=60)

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(run_timer, [notification_outbox.send_next_notification] * 6))

    assert len(outbox.messages) == 1


def test_failed_send_is_retried_until_it_is_sent_once(watch, outbox, clock, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(outbox, "send_mail", refuse_mail)
        create_alarm(watch, AlarmType.SOS)

    sweep_after(clock, seconds=10)
    sweep_after(clock, seconds=60)

    assert list_recipients(outbox) == ["owner@example.com"]


def test_retry_uses_the_phone_number_when_mail_fails(watch, outbox, clock, monkeypatch):
    with open_transaction() as session:
        session.execute(update(User).values(phone="+4915100000002"))
    monkeypatch.setattr(outbox, "send_mail", refuse_mail)
    create_alarm(watch, AlarmType.SOS)

    sweep_after(clock, seconds=10)

    assert list_recipients(outbox) == ["+4915100000002"]


def test_failing_recipient_does_not_block_another(client, watch, outbox, monkeypatch):
    add_viewer(watch, create_account(client, "+4915100000001"))
    monkeypatch.setattr(outbox, "send_mail", refuse_mail)

    create_alarm(watch, AlarmType.SOS)

    assert list_recipients(outbox) == ["+4915100000001"]


def test_send_is_abandoned_after_40_failures(watch, outbox, clock, monkeypatch):
    monkeypatch.setattr(outbox, "send_mail", refuse_mail)
    create_alarm(watch, AlarmType.SOS)

    for _ in range(39):
        sweep_after(clock, minutes=10)

    assert count_notifications() == 0


def test_sent_notification_is_deleted_after_the_throttle_window(watch, clock):
    create_alarm(watch, AlarmType.SOS)

    sweep_after(clock, minutes=10)

    assert count_notifications() == 0
