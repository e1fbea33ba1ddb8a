"""Records which gateway holds each unit's connection."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.database import equals_any
from keepsight.features.devices.models import Device
from keepsight.features.devices.status import publish_device_statuses
from keepsight.features.units.models import Gateway, HardwareUnit, WireProtocol, get_unit_id
from keepsight.signals import Signal

STATUS_PAGE_SIZE = 500

units_connected = Signal[Sequence[str]]()
"""Sent with the ids of units that have just connected."""


@dataclass(frozen=True, slots=True)
class UnitConnection:
    id: UUID
    protocol: WireProtocol
    wire_id: str
    connected_at: datetime

    @property
    def unit_id(self) -> str:
        return get_unit_id(self.protocol, self.wire_id)


def record_gateway_heartbeat(session: Session, *, gateway_id: UUID) -> bool:
    """Return False if the row of `gateway_id` had to be created, in which case no unit refers to it."""
    now = get_current_time()
    if session.scalar(update(Gateway).where(Gateway.id == gateway_id).values(heartbeat_at=now).returning(Gateway.id)):
        return True
    session.execute(insert(Gateway).values(id=gateway_id, heartbeat_at=now).on_conflict_do_nothing())
    return False


def record_connections(session: Session, *, gateway_id: UUID, connections: Sequence[UnitConnection]) -> None:
    if not connections:
        return
    latest_connections = {connection.unit_id: connection for connection in connections}
    statement = insert(HardwareUnit)
    connected_unit_ids = session.scalars(
        statement.on_conflict_do_update(
            index_elements=[HardwareUnit.id],
            set_={name: statement.excluded[name] for name in ("gateway_id", "connection_id", "connected_at")},
            # A delayed batch of another gateway must not replace a newer connection.
            where=HardwareUnit.connected_at <= statement.excluded.connected_at,
        ).returning(HardwareUnit.id),
        [
            {
                "id": unit_id,
                "protocol": connection.protocol,
                "wire_id": connection.wire_id,
                "gateway_id": gateway_id,
                "connection_id": connection.id,
                "connected_at": connection.connected_at,
            }
            for unit_id, connection in sorted(latest_connections.items())
        ],
    ).all()
    units_connected.send(session, connected_unit_ids)
    _publish_statuses(session, connected_unit_ids)


def record_disconnections(session: Session, *, connections: Sequence[UnitConnection]) -> None:
    if not connections:
        return
    disconnected_unit_ids = session.scalars(
        update(HardwareUnit)
        .where(
            equals_any(HardwareUnit.id, [connection.unit_id for connection in connections]),
            equals_any(HardwareUnit.connection_id, [connection.id for connection in connections]),
        )
        .values(gateway_id=None)
        .returning(HardwareUnit.id)
    ).all()
    _publish_statuses(session, disconnected_unit_ids)


def delete_gateways(session: Session, *, silent_since: datetime) -> None:
    """Delete the gateways with no heartbeat since `silent_since`, which marks their units offline."""
    is_silent = Gateway.heartbeat_at < silent_since
    unit_ids = session.scalars(select(HardwareUnit.id).join(Gateway).where(is_silent)).all()
    session.execute(delete(Gateway).where(is_silent))
    _publish_statuses(session, unit_ids)


def _publish_statuses(session: Session, unit_ids: Sequence[str]) -> None:
    """Load the devices in pages, which bounds the memory that a mass reconnect takes."""
    for start in range(0, len(unit_ids), STATUS_PAGE_SIZE):
        devices = select(Device).where(equals_any(Device.unit_id, unit_ids[start : start + STATUS_PAGE_SIZE]))
        publish_device_statuses(session, session.scalars(devices).all())
