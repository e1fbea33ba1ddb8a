from uuid import UUID

from keepsight.features.phone_entries.models import PhoneEntryKind
from keepsight.schemas import ApiModel, Name, PhoneNumber


class PhoneEntryCreate(ApiModel):
    label: Name
    number: PhoneNumber


class PhoneEntryUpdate(ApiModel):
    label: Name | None = None
    number: PhoneNumber | None = None


class PhoneEntryRead(ApiModel):
    id: UUID
    device_id: UUID
    label: str
    number: str
    kind: PhoneEntryKind


class GuardianRead(ApiModel):
    user_id: UUID
    name: str
    has_number: bool
    can_call: bool
    """Whether the watch stores the number. It has room for a limited count of them."""


class WatchCallersRead(ApiModel):
    guardians: list[GuardianRead]
    sos_names: list[str]
    """The names of the SOS numbers, in the order in which the watch dials them."""
