"""Finds the discoverable pets around a pet. Filter, distance and order depend only on grid cells."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, and_, select, union
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.database import equals_any
from keepsight.features.devices.models import Device, DeviceState, DeviceType
from keepsight.features.friends.grid import compute_cell_distances_m, snap_to_cell
from keepsight.features.friends.models import PetBlock, PetCell
from keepsight.features.friends.schemas import NearbyPetRead, get_peer_photo_url
from keepsight.features.pets.models import PetProfile
from keepsight.features.users.models import User

SEARCH_RADIUS_M = 3000
DISTANCE_STEP_M = 500
MAX_FIX_AGE = timedelta(hours=24)
MAX_NEARBY_PET_COUNT = 50


def list_nearby_pets(session: Session, *, device: Device) -> list[NearbyPetRead]:
    """Return the nearest pets first. The list is empty unless `device` is discoverable itself."""
    cell_ids_by_distance_km: dict[float, list[int]] = defaultdict(list)
    for cell_id, distance_km in _get_search_cells(session, device).items():
        cell_ids_by_distance_km[distance_km].append(cell_id)

    pets: list[NearbyPetRead] = []
    # One query per distance, so that a dense area is not read beyond the cells that fill the list.
    for distance_km, cell_ids in sorted(cell_ids_by_distance_km.items()):
        statement = (
            _select_discoverable_pet_ids(device, cell_ids)
            .add_columns(Device.name, Device.photo_id, PetProfile.species)
            .join(PetProfile, PetProfile.device_id == Device.id)
            .order_by(Device.name, Device.id)
            .limit(MAX_NEARBY_PET_COUNT - len(pets))
        )
        pets += [
            NearbyPetRead(
                device_id=pet_id,
                pet_name=name,
                species=species,
                photo_url=get_peer_photo_url(device.id, peer_id=pet_id, photo_id=photo_id),
                distance_km=distance_km,
            )
            for pet_id, name, photo_id, species in session.execute(statement)
        ]
        if len(pets) == MAX_NEARBY_PET_COUNT:
            break
    return pets


def is_nearby_pet(session: Session, *, device: Device, peer_id: UUID) -> bool:
    statement = _select_discoverable_pet_ids(device, _get_search_cells(session, device))
    return session.scalar(statement.where(Device.id == peer_id)) is not None


def refresh_pet_cells(session: Session) -> None:
    """Store the cell of each pet that has none or has left it.

    Pets that are not discoverable have a cell too. The search reads `User.pet_discoverable` itself, so the switch
    takes effect at once in both directions.
    """
    is_in_cell = and_(
        DeviceState.lat.between(PetCell.south, PetCell.north), DeviceState.lon.between(PetCell.west, PetCell.east)
    )
    moved_pets = session.execute(
        select(Device.id, Device.owner_id, DeviceState.lat, DeviceState.lon)
        .join(Device.state)
        .outerjoin(PetCell, PetCell.device_id == Device.id)
        .where(Device.type == DeviceType.PET, DeviceState.fix_at.is_not(None), is_in_cell.is_not(True))
        # The lock keeps an unbind from deleting the device before the insert.
        .with_for_update(of=Device, read=True, key_share=True, skip_locked=True)
    )
    rows = []
    for pet_id, owner_id, lat, lon in moved_pets:
        if lat is not None and lon is not None:
            cell = snap_to_cell(lat, lon)
            rows.append({"device_id": pet_id, "owner_id": owner_id, "cell_id": cell.id, **cell.bounds})
    if rows:
        statement = insert(PetCell)
        session.execute(
            statement.on_conflict_do_update(index_elements=[PetCell.device_id], set_=dict(statement.excluded)), rows
        )


def round_distance_km(distance_m: float) -> float:
    """The minimum is one step, so that a result does not tell that two pets share a cell."""
    return max(1, round(distance_m / DISTANCE_STEP_M)) * DISTANCE_STEP_M / 1000


def _get_search_cells(session: Session, device: Device) -> dict[int, float]:
    """Return the rounded distance in km by cell id."""
    state = device.state
    has_recent_fix = state.fix_at is not None and state.fix_at >= get_current_time() - MAX_FIX_AGE
    is_discoverable = session.get_one(User, device.owner_id).pet_discoverable
    if not is_discoverable or not has_recent_fix or state.lat is None or state.lon is None:
        return {}
    distances_m = compute_cell_distances_m(snap_to_cell(state.lat, state.lon), radius_m=SEARCH_RADIUS_M)
    return {cell.id: round_distance_km(distance_m) for cell, distance_m in distances_m.items()}


def _select_discoverable_pet_ids(device: Device, cell_ids: Iterable[int]) -> Select[UUID]:
    blocked_owner_ids = union(
        select(PetBlock.blocked_owner_id).where(PetBlock.owner_id == device.owner_id),
        select(PetBlock.owner_id).where(PetBlock.blocked_owner_id == device.owner_id),
    )
    # With a join instead of this subquery, the planner scans all users when few of them are discoverable.
    is_discoverable = select(User.pet_discoverable).where(User.id == PetCell.owner_id).scalar_subquery()
    return (
        select(Device.id)
        .join(PetCell, PetCell.device_id == Device.id)
        .join(Device.state)
        .where(
            equals_any(PetCell.cell_id, cell_ids),
            is_discoverable,
            DeviceState.fix_at >= get_current_time() - MAX_FIX_AGE,
            PetCell.owner_id != device.owner_id,
            PetCell.owner_id.not_in(blocked_owner_ids),
        )
    )
