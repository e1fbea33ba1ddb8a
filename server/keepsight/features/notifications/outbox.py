"""The queue of e-mails and text messages for urgent alarms. Delivery is at least once."""

import structlog
from sqlalchemy import ColumnElement, and_, delete, exists, select
from sqlalchemy.orm import Session, contains_eager

from keepsight.clock import get_current_time
from keepsight.features.alarms.models import Alarm, AlarmType, UnreadAlarm
from keepsight.features.devices.models import Device, DeviceShare
from keepsight.features.notifications.models import AlarmNotification
from keepsight.features.notifications.policy import MAX_FAILURE_COUNT, THROTTLE_WINDOW, get_retry_delay, get_send_delay
from keepsight.features.notifications.wording import compose_alarm_message
from keepsight.features.users.addresses import send_to_address
from keepsight.features.users.models import User
from keepsight.jobs.queue import enqueue_job

SEND_JOB = "send_next_notification"

logger = structlog.get_logger(__name__)


def schedule_notifications(session: Session, *, alarm: Alarm) -> None:
    device = session.get_one(Device, alarm.device_id)
    delay = get_send_delay(alarm.type, device_type=device.type, is_armed=bool(device.state.armed))
    if delay is None:
        return
    member_ids = session.scalars(
        select(DeviceShare.user_id).where(DeviceShare.device_id == device.id).with_for_update(read=True, key_share=True)
    ).all()
    session.add_all(
        AlarmNotification(alarm_id=alarm.id, user_id=user_id, device_id=device.id, due_at=get_current_time() + delay)
        for user_id in member_ids
    )
    if not delay:
        enqueue_job(session, SEND_JOB)


def send_next_notification(session: Session) -> None:
    """Handle one notification and enqueue the next run, so that a crash repeats at most one send."""
    notification = _claim_due_notification(session)
    if notification is None:
        return
    user = session.get_one(User, notification.user_id)
    if _should_send(session, notification, user):
        _send_notification(session, notification, user)
    else:
        session.delete(notification)
    enqueue_job(session, SEND_JOB)


def sweep_notifications(session: Session) -> None:
    session.execute(delete(AlarmNotification).where(AlarmNotification.sent_at <= get_current_time() - THROTTLE_WINDOW))
    if session.scalar(select(exists().where(_build_due_condition()))):
        enqueue_job(session, SEND_JOB)


def _build_due_condition() -> ColumnElement[bool]:
    return and_(AlarmNotification.sent_at.is_(None), AlarmNotification.due_at <= get_current_time())


def _claim_due_notification(session: Session) -> AlarmNotification | None:
    """Also lock the membership, which serializes the throttle check and excludes a viewer who is being removed."""
    return session.scalar(
        select(AlarmNotification)
        .join(DeviceShare)
        .join(AlarmNotification.alarm)
        .options(contains_eager(AlarmNotification.alarm))
        .where(_build_due_condition())
        .order_by(Alarm.type != AlarmType.SOS, AlarmNotification.due_at)
        .limit(1)
        .with_for_update(of=(AlarmNotification, DeviceShare), key_share=True, skip_locked=True)
    )


def _should_send(session: Session, notification: AlarmNotification, user: User) -> bool:
    alarm = notification.alarm
    if alarm.type in user.muted_alarm_types:
        return False
    if alarm.type is AlarmType.SOS:
        return True
    is_unread = exists().where(UnreadAlarm.alarm_id == alarm.id, UnreadAlarm.user_id == user.id)
    is_throttled = exists().where(
        AlarmNotification.device_id == alarm.device_id,
        AlarmNotification.user_id == user.id,
        AlarmNotification.sent_at > get_current_time() - THROTTLE_WINDOW,
        AlarmNotification.alarm.has(Alarm.type == alarm.type),
    )
    return session.execute(select(is_unread & ~is_throttled)).scalar_one()


def _send_notification(session: Session, notification: AlarmNotification, user: User) -> None:
    """Use the e-mail address first. With a phone number as well, retries alternate between the two."""
    device = session.get_one(Device, notification.device_id)
    try:
        message = compose_alarm_message(notification.alarm, device)
        address = user.addresses[notification.failure_count % len(user.addresses)]
        send_to_address(address, subject=message.subject, text=message.text)
    except Exception as error:
        # An uncaught error would leave this row at the head of the queue and block every later one.
        _record_failure(session, notification, error)
    else:
        notification.sent_at = get_current_time()


def _record_failure(session: Session, notification: AlarmNotification, error: Exception) -> None:
    notification.failure_count += 1
    notification.due_at = get_current_time() + get_retry_delay(notification.failure_count)
    is_abandoned = notification.failure_count >= MAX_FAILURE_COUNT
    if is_abandoned:
        session.delete(notification)
    logger.warning(
        "notification_abandoned" if is_abandoned else "notification_failed",
        alarm_id=str(notification.alarm_id),
        failure_count=notification.failure_count,
        error_type=type(error).__name__,
    )
