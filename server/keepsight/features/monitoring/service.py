"""Passes each new fix to the fence, overspeed and school guard checks exactly once."""

from collections.abc import Collection, Sequence
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select, text
from sqlalchemy.orm import Session

from keepsight.database import equals_any
from keepsight.features.alarms.models import AlarmType
from keepsight.features.alarms.raising import AlarmLocation, is_repeated_alarm, raise_alarm
from keepsight.features.commands.lifecycle import request_fix
from keepsight.features.devices.access import reload_devices
from keepsight.features.devices.models import Device, DeviceState, DeviceType
from keepsight.features.fences.check import check_fences
from keepsight.features.monitoring.findings import Findings
from keepsight.features.monitoring.fixes import FIX_PAGE_SIZE, MonitoredDevice, load_unchecked_fixes
from keepsight.features.monitoring.models import DeviceMonitor
from keepsight.features.monitoring.overspeed import check_overspeed
from keepsight.features.monitoring.places import refresh_places
from keepsight.features.school_guard.check import check_school_guards

MAX_CONFIRMATION_DELAY_S = 30

HAS_UNCHECKED_FIXES = DeviceState.fix_at.is_not(None) & (
    DeviceMonitor.checked_until.is_(None) | (DeviceMonitor.checked_until < DeviceState.fix_at)
)

UPDATE_MONITORS_STATEMENT = text("""
    UPDATE device_monitors
    SET checked_until = result.checked_until
    FROM jsonb_to_recordset(CAST(:results AS jsonb))
        AS result (device_id uuid, checked_until timestamptz)
    WHERE device_monitors.device_id = result.device_id
""")


def list_unchecked_device_ids(session: Session) -> Sequence[UUID]:
    return session.scalars(
        select(DeviceMonitor.device_id)
        .join(DeviceState, DeviceState.device_id == DeviceMonitor.device_id)
        .where(HAS_UNCHECKED_FIXES)
        .order_by(DeviceMonitor.device_id)
    ).all()


def check_new_fixes(session: Session, device_ids: Collection[UUID]) -> None:
    """Lock the monitors of `device_ids` until the commit, and check the fixes after their cursors."""
    while devices := _lock_monitors(session, device_ids):
        device_ids = _check_fix_page(session, devices)


def synchronize_monitors(session: Session, device_ids: Collection[UUID]) -> dict[UUID, Device]:
    """Check the pending fixes, keep the monitor locks, and return the devices in their current state.

    Call it before a fence or a school guard changes, so that earlier fixes are checked against the old settings.
    """
    check_new_fixes(session, device_ids)
    return reload_devices(session, device_ids)


def _lock_monitors(session: Session, device_ids: Collection[UUID]) -> list[MonitoredDevice]:
    """Lock in id order, which prevents deadlocks, and return the devices that have unchecked fixes."""
    if not device_ids:
        return []
    rows = session.connection().execute(
        select(
            HAS_UNCHECKED_FIXES,
            DeviceMonitor.device_id,
            DeviceMonitor.checked_until,
            DeviceState.fix_at,
            Device.type == DeviceType.VEHICLE,
            Device.overspeed_kmh,
            Device.time_zone,
        )
        .select_from(Device)
        .join(Device.monitor)
        .join(Device.state)
        .where(equals_any(DeviceMonitor.device_id, device_ids))
        .order_by(DeviceMonitor.device_id)
        .with_for_update(of=DeviceMonitor, key_share=True)
    )
    return [MonitoredDevice._make(row[1:]) for row in rows.all() if row[0]]


def _check_fix_page(session: Session, devices: Sequence[MonitoredDevice]) -> list[UUID]:
    """Check one page of fixes per device, and return the ids of the devices that may have another."""
    pages = list(zip(devices, load_unchecked_fixes(session, devices), strict=True))
    findings = Findings()
    check_fences(session, pages, findings)
    check_school_guards(session, pages, findings)
    for device, fixes in pages:
        if device.is_vehicle:
            check_overspeed(device, fixes, findings)
    results = [
        {
            "device_id": device.id,
            "checked_until": fixes[-1].ts if len(fixes) == FIX_PAGE_SIZE else device.latest_fix_at,
        }
        for device, fixes in pages
    ]
    session.execute(UPDATE_MONITORS_STATEMENT, {"results": to_json(results).decode()})
    _apply_findings(session, findings)
    return [device.id for device, fixes in pages if len(fixes) == FIX_PAGE_SIZE]


def _apply_findings(session: Session, findings: Findings) -> None:
    alarm_device_ids = {alarm.device_id for alarm in findings.alarms}
    devices = reload_devices(
        session, alarm_device_ids | findings.unconfirmed_device_ids | findings.relocated_device_ids
    )
    refresh_places(session, [devices[device_id] for device_id in findings.relocated_device_ids])
    for device_id, alarm_type, fix, place_name in sorted(findings.alarms, key=lambda alarm: alarm.fix.ts):
        device = devices[device_id]
        if alarm_type is AlarmType.OVERSPEED and is_repeated_alarm(session, device=device, alarm_type=alarm_type):
            continue
        raise_alarm(
            session,
            device=device,
            alarm_type=alarm_type,
            ts=fix.ts,
            location=AlarmLocation(fix.lat, fix.lon, fix.ts),
            place_name=place_name,
            speed_kmh=fix.speed_kmh,
        )
    for device_id in findings.unconfirmed_device_ids:
        if devices[device_id].effective_report_interval_s > MAX_CONFIRMATION_DELAY_S:
            request_fix(session, device=devices[device_id])
