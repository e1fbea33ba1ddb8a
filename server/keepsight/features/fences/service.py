from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from keepsight.errors import ConflictError, NotFoundError
from keepsight.features.devices.models import Device
from keepsight.features.fences.models import Fence
from keepsight.features.fences.schemas import FenceCreate, FenceUpdate
from keepsight.features.fences.shapes import validate_shape
from keepsight.features.monitoring.fixes import load_recent_checked_fixes
from keepsight.features.monitoring.places import refresh_places
from keepsight.features.monitoring.presence import get_initial_presence
from keepsight.features.monitoring.service import synchronize_monitors

MAX_FENCE_COUNT = 50
NULLABLE_FIELDS = frozenset({"radius_m", "schedule"})


class FenceLimitError(ConflictError):
    code = "fence_limit"


def list_fences(session: Session, *, device: Device) -> Sequence[Fence]:
    return session.scalars(select(Fence).where(Fence.device_id == device.id).order_by(Fence.sequence)).all()


def load_fence(session: Session, *, device: Device, fence_id: UUID) -> Fence:
    fence = session.scalar(select(Fence).filter_by(id=fence_id, device_id=device.id))
    if fence is None:
        raise NotFoundError(f"fence_id={fence_id} does not exist")
    return fence


def create_fence(session: Session, *, device: Device, request: FenceCreate) -> Fence:
    # The monitor lock also serializes the limit check.
    synchronize_monitors(session, [device.id])
    fence_count = session.execute(select(func.count()).where(Fence.device_id == device.id)).scalar_one()
    if fence_count >= MAX_FENCE_COUNT:
        raise FenceLimitError(f"device_id={device.id} already has MAX_FENCE_COUNT={MAX_FENCE_COUNT} fences")
    fence = Fence(device_id=device.id, **request.model_dump(mode="json", by_alias=False))
    _initialize_shape(session, fence)
    session.add(fence)
    refresh_places(session, [device])
    return fence


def update_fence(session: Session, *, device: Device, fence_id: UUID, changes: FenceUpdate) -> Fence:
    synchronize_monitors(session, [device.id])
    fence = load_fence(session, device=device, fence_id=fence_id)
    previous_geometry = (fence.shape, fence.points, fence.radius_m)
    for name, value in changes.model_dump(mode="json", by_alias=False, exclude_unset=True).items():
        if value is not None or name in NULLABLE_FIELDS:
            setattr(fence, name, value)
    if (fence.shape, fence.points, fence.radius_m) != previous_geometry:
        _initialize_shape(session, fence)
    refresh_places(session, [device])
    return fence


def delete_fence(session: Session, *, device: Device, fence_id: UUID) -> None:
    synchronize_monitors(session, [device.id])
    session.delete(load_fence(session, device=device, fence_id=fence_id))
    refresh_places(session, [device])


def _initialize_shape(session: Session, fence: Fence) -> None:
    """Validate the shape of `fence`, and set its state from the device's latest fix without an alarm."""
    validate_shape(fence.shape, fence.points, fence.radius_m)
    fence.presence = get_initial_presence(fence.region, load_recent_checked_fixes(session, device_id=fence.device_id))
    fence.crossed_at = None
