from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keepsight.features.fences.schedule import FenceSchedule
from keepsight.features.fences.shapes import MAX_POINT_COUNT, MAX_RADIUS_M, MIN_RADIUS_M, FenceShape
from keepsight.schemas import ApiModel, Latitude, Longitude, Name

FencePoints = Annotated[
    list[tuple[Latitude, Longitude]],
    Field(max_length=MAX_POINT_COUNT, description="A circle's center, a rect's opposite corners, or the vertices"),
]
FenceRadius = Annotated[int, Field(ge=MIN_RADIUS_M, le=MAX_RADIUS_M)]


class FenceCreate(ApiModel):
    name: Name
    shape: FenceShape
    points: FencePoints
    radius_m: FenceRadius | None = None
    on_enter: bool
    on_exit: bool
    schedule: FenceSchedule | None = None
    active: bool = True


class FenceUpdate(ApiModel):
    """An absent field is unchanged. Null clears `radius_m` or `schedule`, and leaves any other field unchanged."""

    name: Name | None = None
    shape: FenceShape | None = None
    points: FencePoints | None = None
    radius_m: FenceRadius | None = None
    on_enter: bool | None = None
    on_exit: bool | None = None
    schedule: FenceSchedule | None = None
    active: bool | None = None


class FenceRead(ApiModel):
    id: UUID
    device_id: UUID
    name: str
    shape: FenceShape
    points: list[tuple[float, float]]
    radius_m: int | None
    on_enter: bool
    on_exit: bool
    schedule: FenceSchedule | None
    active: bool
    is_inside: bool | None
    """None until the device has a fix."""
    crossed_at: datetime | None
