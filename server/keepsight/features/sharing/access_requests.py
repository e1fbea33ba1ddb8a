"""Requests to view a device that is bound to another account."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.errors import NotFoundError
from keepsight.features.devices.access import lock_device
from keepsight.features.devices.binding import lock_unit_by_imei
from keepsight.features.devices.models import Device, DeviceShare
from keepsight.features.sharing.models import PENDING_LIFETIME, AccessRequest
from keepsight.features.sharing.schemas import AccessRequestRead
from keepsight.features.users.models import User
from keepsight.rate_limits import RateLimit

MAX_ACCESS_REQUEST_COUNT = 20

REQUESTS_PER_USER = RateLimit("access_requests_per_user", max_count=5, window=timedelta(days=1))


def request_access(session: Session, *, user: User, imei: str) -> None:
    """The outcome is the same for the caller whether or not `imei` is known, bound, or at its request limit."""
    REQUESTS_PER_USER.consume(str(user.id))
    unit = lock_unit_by_imei(session, imei=imei)
    device = session.scalar(select(Device).where(Device.unit_id == unit.id)) if unit else None
    if device is None or session.get(DeviceShare, (device.id, user.id)) is not None:
        return
    lock_device(session, device)
    request_count = session.execute(select(func.count()).where(AccessRequest.device_id == device.id)).scalar_one()
    if request_count >= MAX_ACCESS_REQUEST_COUNT:
        return
    now = get_current_time()
    times = {"created_at": now, "expires_at": now + PENDING_LIFETIME}
    session.execute(
        insert(AccessRequest)
        .values(device_id=device.id, user_id=user.id, **times)
        .on_conflict_do_update(index_elements=[AccessRequest.device_id, AccessRequest.user_id], set_=times)
    )


def list_access_requests(session: Session, *conditions: ColumnElement[bool], owner: User) -> Sequence[AccessRequest]:
    return session.scalars(
        select(AccessRequest)
        .join(Device)
        .where(Device.owner_id == owner.id, AccessRequest.expires_at > get_current_time(), *conditions)
        .order_by(AccessRequest.created_at, AccessRequest.id)
    ).all()


def load_access_request(session: Session, *, request_id: UUID, owner: User) -> AccessRequest:
    requests = list_access_requests(session, AccessRequest.id == request_id, owner=owner)
    if not requests:
        raise NotFoundError(f"request_id={request_id} does not exist")
    return requests[0]


def build_access_request_read(request: AccessRequest) -> AccessRequestRead:
    return AccessRequestRead(
        id=request.id,
        device_id=request.device_id,
        device_name=request.device.name,
        device_type=request.device.type,
        display_name=request.user.display_name,
        address=request.user.addresses[0],
        created_at=request.created_at,
    )
