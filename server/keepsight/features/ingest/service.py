"""Applies a batch of telemetry to positions, device states and alarms."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from keepsight.clock import get_local_date
from keepsight.features.alarms.raising import AlarmLocation, is_repeated_alarm, raise_alarm
from keepsight.features.devices.access import reload_devices
from keepsight.features.devices.status import publish_device_statuses
from keepsight.features.events.service import Event, publish_device_events
from keepsight.features.ingest.fix_quality import (
    AcceptedFix,
    accept_fix,
    get_movement_status,
    has_usable_coordinates,
    is_latest_fix,
)
from keepsight.features.ingest.position_writer import PositionRow, write_positions
from keepsight.features.ingest.states import ReportingDevice, lock_device_states, write_device_states
from keepsight.features.ingest.telemetry import ReceivedTelemetry, Telemetry
from keepsight.features.positions.models import BatteryReading
from keepsight.features.positions.schemas import PositionRead, get_position_id
from keepsight.features.units.models import HardwareUnit
from keepsight.jobs.queue import enqueue_job
from keepsight.metrics import DROPPED_FIXES

CHECK_FIXES_JOB = "check_fixes"
MIN_FIX_INTERVAL = timedelta(milliseconds=1)
"""The resolution of a position id."""
STATUS_FIELDS = ("battery", "signal", "gps_fixed", "ignition_on", "armed", "fuel_cut", "external_power")


@dataclass
class BatchChanges:
    position_rows: list[PositionRow] = field(default_factory=list)
    battery_readings: dict[tuple[UUID, datetime], int] = field(default_factory=dict)
    latest_positions: dict[ReportingDevice, PositionRow] = field(default_factory=dict)
    status_changed_device_ids: set[UUID] = field(default_factory=set)


def ingest_telemetry(session: Session, reports: Sequence[ReceivedTelemetry]) -> None:
    """Apply `reports` in their order of arrival. Mapped objects that `session` already holds can become stale."""
    devices = lock_device_states(session, unit_ids={report.unit_id for report in reports})
    changes = BatchChanges()
    for unit_id, received_at, telemetry in reports:
        _update_unit(session, unit_id, telemetry)
        device = devices.get(unit_id)
        # A frame belongs to the binding that existed when it arrived.
        if device and device.created_at <= received_at:
            _apply_telemetry(session, changes, device, received_at, telemetry)
        elif telemetry.fix:
            DROPPED_FIXES.labels(reason="unbound").inc()

    write_device_states(session, [device.state for device in devices.values()])
    write_positions(session, changes.position_rows)
    _write_battery_readings(session, changes.battery_readings)
    publish_device_statuses(session, reload_devices(session, changes.status_changed_device_ids).values())
    _publish_positions(session, changes.latest_positions.values())
    if changes.latest_positions:
        enqueue_job(session, CHECK_FIXES_JOB, [str(row.device_id) for row in changes.latest_positions.values()])


def _update_unit(session: Session, unit_id: str, telemetry: Telemetry) -> None:
    if telemetry.imei:
        session.execute(update(HardwareUnit).where(HardwareUnit.id == unit_id).values(imei=telemetry.imei))
    if telemetry.declared_capabilities is not None:
        capabilities = sorted(capability.value for capability in telemetry.declared_capabilities)
        session.execute(
            update(HardwareUnit).where(HardwareUnit.id == unit_id).values(declared_capabilities=capabilities)
        )


def _apply_telemetry(
    session: Session, changes: BatchChanges, device: ReportingDevice, received_at: datetime, telemetry: Telemetry
) -> None:
    accepted = accept_fix(telemetry.fix, received_at=received_at) if telemetry.fix else None
    if telemetry.fix and not has_usable_coordinates(telemetry.fix):
        telemetry = replace(telemetry, gps_fixed=False)
    _apply_status(changes, device, received_at, telemetry)
    if accepted:
        _apply_fix(changes, device, received_at, accepted)
    if telemetry.alarm_types:
        _raise_alarms(session, device, received_at, telemetry, accepted)


def _raise_alarms(
    session: Session, device: ReportingDevice, received_at: datetime, telemetry: Telemetry, accepted: AcceptedFix | None
) -> None:
    # An alarm reads the stored state, such as the last known position.
    write_device_states(session, [device.state])
    (mapped_device,) = reload_devices(session, [device.state.device_id]).values()
    for alarm_type in telemetry.alarm_types:
        if not is_repeated_alarm(session, device=mapped_device, alarm_type=alarm_type):
            raise_alarm(
                session,
                device=mapped_device,
                alarm_type=alarm_type,
                ts=received_at,
                location=AlarmLocation(accepted.fix.lat, accepted.fix.lon, accepted.ts) if accepted else None,
                speed_kmh=accepted.fix.speed_kmh if accepted else None,
            )


def _apply_status(changes: BatchChanges, device: ReportingDevice, received_at: datetime, telemetry: Telemetry) -> None:
    state = device.state
    if received_at > state.last_seen_at:
        state.last_seen_at = received_at
    if telemetry.ignition_on is not None:
        state.ignition_reported_at = received_at
    if telemetry.battery is not None and telemetry.battery != state.battery:
        changes.battery_readings[state.device_id, received_at] = telemetry.battery
        _mark_stats_stale(device, received_at)
    for name in STATUS_FIELDS:
        value = getattr(telemetry, name)
        if value is not None and value != getattr(state, name):
            setattr(state, name, value)
            changes.status_changed_device_ids.add(state.device_id)


def _apply_fix(changes: BatchChanges, device: ReportingDevice, received_at: datetime, accepted: AcceptedFix) -> None:
    state, fix = device.state, accepted.fix
    is_latest = is_latest_fix(accepted, latest_ts=state.fix_at, is_latest_time_estimated=state.is_fix_time_estimated)
    if is_latest and state.fix_at and accepted.ts <= state.fix_at:
        # The fix check's cursor can already be at the estimated `fix_at`, and it never moves back.
        accepted = AcceptedFix(fix, state.fix_at + MIN_FIX_INTERVAL, is_time_estimated=True)
    ignition_on = state.ignition_on if fix.ignition_on is None else fix.ignition_on
    status = get_movement_status(speed_kmh=fix.speed_kmh, ignition_on=ignition_on, device_type=device.type)
    row = PositionRow(
        device_id=state.device_id,
        ts=accepted.ts,
        lat=fix.lat,
        lon=fix.lon,
        speed_kmh=fix.speed_kmh,
        heading=fix.heading,
        accuracy_m=fix.accuracy_m,
        source=fix.source,
        status=status,
        is_late=not is_latest,
    )
    changes.position_rows.append(row)
    _mark_stats_stale(device, accepted.ts)
    if is_latest:
        changes.latest_positions[device] = row
        state.fix_at, state.is_fix_time_estimated = accepted.ts, accepted.is_time_estimated
        state.fix_received_at = received_at
        state.lat, state.lon, state.accuracy_m, state.source = fix.lat, fix.lon, fix.accuracy_m, fix.source
        state.speed_kmh, state.heading, state.status = fix.speed_kmh, fix.heading, status


def _mark_stats_stale(device: ReportingDevice, ts: datetime) -> None:
    local_date = get_local_date(ts, device.time_zone)
    if local_date not in device.state.stale_stat_dates:
        device.state.stale_stat_dates.append(local_date)


def _write_battery_readings(session: Session, readings: dict[tuple[UUID, datetime], int]) -> None:
    if readings:
        rows = [{"device_id": device_id, "ts": ts, "battery": battery} for (device_id, ts), battery in readings.items()]
        session.execute(insert(BatteryReading).on_conflict_do_nothing(), rows)


def _publish_positions(session: Session, rows: Iterable[PositionRow]) -> None:
    positions = (
        PositionRead.model_validate({"id": get_position_id(row.ts), **row._asdict()}, extra="ignore") for row in rows
    )
    publish_device_events(
        session, [Event(type="position", device_id=position.device_id, payload=position) for position in positions]
    )
