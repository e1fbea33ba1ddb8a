from datetime import timedelta

from sqlalchemy import delete, exists
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.features.commands.models import Command
from keepsight.features.devices.models import Device
from keepsight.features.units.models import HardwareUnit
from keepsight.features.units.service import delete_gateways
from keepsight.jobs.timers import register_timer

GATEWAY_TIMEOUT = timedelta(seconds=30)
UNBOUND_UNIT_RETENTION = timedelta(days=7)


@register_timer(timedelta(seconds=10))
def delete_dead_gateways(session: Session) -> None:
    delete_gateways(session, silent_since=get_current_time() - GATEWAY_TIMEOUT)


@register_timer(timedelta(hours=1))
def delete_unbound_units(session: Session) -> None:
    """Any client of a device port can create a unit. A unit that still awaits its reset command is kept."""
    session.execute(
        delete(HardwareUnit).where(
            HardwareUnit.gateway_id.is_(None),
            HardwareUnit.connected_at < get_current_time() - UNBOUND_UNIT_RETENTION,
            ~exists().where(Device.unit_id == HardwareUnit.id),
            ~exists().where(Command.unit_id == HardwareUnit.id),
        )
    )
