from datetime import datetime
from uuid import UUID

from keepsight.features.alarms.models import AlarmType
from keepsight.features.users.models import Units
from keepsight.schemas import ApiModel, Name


class UserRead(ApiModel):
    id: UUID
    email: str | None
    phone: str | None
    display_name: str
    created_at: datetime
    pet_discoverable: bool
    units: Units
    muted_alarm_types: list[AlarmType]


class UserUpdate(ApiModel):
    display_name: Name | None = None
    pet_discoverable: bool | None = None
    units: Units | None = None
    muted_alarm_types: list[AlarmType] | None = None
