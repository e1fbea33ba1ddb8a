from datetime import datetime
from uuid import UUID

from keepsight.features.devices.imei import Imei
from keepsight.features.devices.models import DeviceType, Role
from keepsight.features.users.addresses import Address
from keepsight.schemas import ApiModel


class ShareRead(ApiModel):
    device_id: UUID
    user_id: UUID
    role: Role
    created_at: datetime
    display_name: str
    address: str | None
    """Null for a viewer who reads another member."""


class SharingSummaryRead(ApiModel):
    device_id: UUID
    viewer_count: int
    invite_count: int


class InviteCreate(ApiModel):
    email_or_phone: Address


class InviteRead(ApiModel):
    """The owner's view. It is the same whether or not `address` has an account."""

    id: UUID
    device_id: UUID
    address: str
    expires_at: datetime


class ReceivedInviteRead(ApiModel):
    id: UUID
    owner_name: str
    device_name: str
    device_type: DeviceType
    expires_at: datetime


class AccessRequestCreate(ApiModel):
    imei: Imei


class AccessRequestRead(ApiModel):
    id: UUID
    device_id: UUID
    device_name: str
    device_type: DeviceType
    display_name: str
    address: str
    """Proven by a code, unlike `display_name`, which the requester chooses freely."""
    created_at: datetime
