from uuid import UUID

from keepsight.schemas import ApiModel, ClockTime, Weekdays


class ClassSlotCreate(ApiModel):
    days: Weekdays
    start: ClockTime
    end: ClockTime
    enabled: bool = True


class ClassSlotUpdate(ApiModel):
    days: Weekdays | None = None
    start: ClockTime | None = None
    end: ClockTime | None = None
    enabled: bool | None = None


class ClassSlotRead(ApiModel):
    id: UUID
    device_id: UUID
    days: list[int]
    start: str
    end: str
    enabled: bool
