"""Lost mode: a short report interval for a limited time. The owner's `Device.report_interval` is not touched."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.features.commands.lifecycle import queue_command, request_fix
from keepsight.features.commands.models import CommandKind
from keepsight.features.devices.access import lock_device
from keepsight.features.devices.models import Device
from keepsight.features.devices.status import publish_device_statuses

LOST_MODE_DURATION = timedelta(minutes=30)
MAX_REMAINING_DURATION = timedelta(hours=2)
"""Bounds the battery drain of repeated extensions."""


def start_lost_mode(session: Session, *, device: Device) -> datetime:
    """Return the end time. A later end time is kept, so a repeated request does not shorten an extension."""
    _queue_interval_and_lock(session, device)
    end_time = max(get_current_time() + LOST_MODE_DURATION, device.lost_mode_until or get_current_time())
    _set_end_time(session, device, end_time)
    request_fix(session, device=device)
    return end_time


def extend_lost_mode(session: Session, *, device: Device) -> datetime:
    """Return the end time. If lost mode has just ended, it starts again."""
    _queue_interval_and_lock(session, device)
    now = get_current_time()
    end_time = min(max(now, device.lost_mode_until or now) + LOST_MODE_DURATION, now + MAX_REMAINING_DURATION)
    _set_end_time(session, device, end_time)
    return end_time


def stop_lost_mode(session: Session, *, device: Device) -> None:
    if device.lost_mode_until:
        _queue_interval_and_lock(session, device)
        _set_end_time(session, device, None)


def stop_expired_lost_modes(session: Session) -> None:
    now = get_current_time()
    for device in session.scalars(select(Device).where(Device.lost_mode_until <= now).order_by(Device.id)).all():
        _queue_interval_and_lock(session, device)
        # The owner may have extended it before the lock was granted.
        if device.lost_mode_until and device.lost_mode_until <= now:
            _set_end_time(session, device, None)


def _queue_interval_and_lock(session: Session, device: Device) -> None:
    # Command rows are locked before the device row. The command reads the interval when it is sent, after the commit.
    queue_command(session, device=device, kind=CommandKind.SET_INTERVAL)
    lock_device(session, device)
    session.refresh(device, ["lost_mode_until"])


def _set_end_time(session: Session, device: Device, end_time: datetime | None) -> None:
    device.lost_mode_until = end_time
    publish_device_statuses(session, [device])
