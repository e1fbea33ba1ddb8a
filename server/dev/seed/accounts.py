"""Creates the test logins and binds their units."""

import uuid
from dataclasses import dataclass

from sqlalchemy import delete
from sqlalchemy.orm import Session

from dev.accounts import add_viewer, create_user
from dev.fleet import UnitSpec
from dev.seed import catalog
from dev.town import TIME_ZONE
from keepsight.clock import get_current_time
from keepsight.features.devices.binding import bind_device
from keepsight.features.devices.models import Device
from keepsight.features.devices.schemas import DeviceCreate
from keepsight.features.pets.profile import update_profile
from keepsight.features.pets.schemas import PetProfileUpdate
from keepsight.features.units.models import Gateway
from keepsight.features.units.service import UnitConnection, record_connections, record_gateway_heartbeat
from keepsight.features.users.models import User

NEIGHBOR_UNITS = [
    (catalog.NEIGHBOR, [catalog.NEIGHBOR_COLLAR, catalog.NEIGHBOR_WATCH]),
    (catalog.SECOND_NEIGHBOR, [catalog.SECOND_NEIGHBOR_COLLAR]),
    (catalog.THIRD_NEIGHBOR, [catalog.THIRD_NEIGHBOR_COLLAR]),
]


@dataclass(frozen=True)
class Family:
    owner: User
    viewer: User
    car: Device
    watch: Device
    collar: Device

    @property
    def devices(self) -> list[Device]:
        return [self.car, self.watch, self.collar]


def create_accounts(session: Session) -> Family:
    # Only a connected unit can be bound, and the gateway starts after the seed.
    gateway_id = uuid.uuid4()
    record_gateway_heartbeat(session, gateway_id=gateway_id)
    now = get_current_time()
    connections = [UnitConnection(uuid.uuid4(), spec.protocol, spec.wire_id, now) for spec in catalog.UNITS]
    record_connections(session, gateway_id=gateway_id, connections=connections)

    family = _create_family(session)
    for login, specs in NEIGHBOR_UNITS:
        neighbor = _create_login(session, login)
        neighbor.pet_discoverable = True
        for spec in specs:
            _bind_unit(session, neighbor, spec)
    session.execute(delete(Gateway).where(Gateway.id == gateway_id))
    return family


def _create_family(session: Session) -> Family:
    owner = _create_login(session, catalog.OWNER, phone="+4915123450001")
    viewer = _create_login(session, catalog.VIEWER, phone="+4915123450002")
    family = Family(
        owner, viewer, *(_bind_unit(session, owner, spec) for spec in (catalog.CAR, catalog.WATCH, catalog.COLLAR))
    )
    for device in family.devices:
        add_viewer(session, device=device, user=viewer)
    return family


def _create_login(session: Session, login: catalog.TestLogin, *, phone: str | None = None) -> User:
    return create_user(session, address=login.email, display_name=login.display_name, phone=phone)


def _bind_unit(session: Session, user: User, spec: UnitSpec) -> Device:
    request = DeviceCreate(
        imei=spec.imei, type=spec.type, name=spec.name, sim_number=f"+491701{spec.imei[-7:]}", time_zone=TIME_ZONE
    )
    device = bind_device(session, user=user, request=request).device
    if species := catalog.PET_SPECIES.get(spec):
        update_profile(session, device=device, changes=PetProfileUpdate(pet_name=spec.name, species=species))
    return device
