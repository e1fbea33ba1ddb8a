"""Reads and writes the device states of a batch as plain rows. Mapped objects cost several times more per fix."""

from collections.abc import Collection
from dataclasses import dataclass, fields
from datetime import date, datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select, text
from sqlalchemy.orm import Session

from keepsight.database import equals_any
from keepsight.features.devices.models import Device, DeviceState, DeviceType
from keepsight.features.positions.models import MovementStatus, PositionSource


@dataclass(slots=True, eq=False)
class StateRow:
    """Every column of DeviceState."""

    device_id: UUID
    last_seen_at: datetime
    battery: int | None
    signal: int | None
    gps_fixed: bool | None
    ignition_on: bool | None
    ignition_reported_at: datetime | None
    armed: bool | None
    fuel_cut: bool | None
    external_power: bool | None
    fix_at: datetime | None
    fix_received_at: datetime | None
    is_fix_time_estimated: bool
    lat: float | None
    lon: float | None
    speed_kmh: float | None
    heading: int | None
    accuracy_m: int | None
    source: PositionSource | None
    status: MovementStatus | None
    stale_stat_dates: list[date]


@dataclass(slots=True, eq=False)
class ReportingDevice:
    type: DeviceType
    time_zone: str
    created_at: datetime
    state: StateRow


COLUMN_NAMES = [field.name for field in fields(StateRow)]
STATE_ROWS_ADAPTER = TypeAdapter(list[StateRow])
UPDATE_STATES_STATEMENT = text(f"""
    UPDATE device_states SET {", ".join(f"{name} = changed.{name}" for name in COLUMN_NAMES if name != "device_id")}
    FROM json_populate_recordset(NULL::device_states, CAST(:states AS json)) AS changed
    WHERE device_states.device_id = changed.device_id
""")


def lock_device_states(session: Session, *, unit_ids: Collection[str]) -> dict[str, ReportingDevice]:
    """Lock in id order, which prevents deadlocks between gateways, and return the bound devices by unit id."""
    session.flush()
    state_columns = [DeviceState.__table__.c[name] for name in COLUMN_NAMES]
    rows = session.connection().execute(
        select(Device.unit_id, Device.type, Device.time_zone, Device.created_at, *state_columns)
        .join(Device.state)
        .where(equals_any(Device.unit_id, unit_ids))
        .order_by(Device.id)
        .with_for_update(of=DeviceState)
    )
    return {
        unit_id: ReportingDevice(device_type, time_zone, created_at, StateRow(*state))
        for unit_id, device_type, time_zone, created_at, *state in rows.all()
    }


def write_device_states(session: Session, states: list[StateRow]) -> None:
    if states:
        session.execute(UPDATE_STATES_STATEMENT, {"states": STATE_ROWS_ADAPTER.dump_json(states).decode()})
