from datetime import datetime

from pydantic import Field

from keepsight.features.playback.track import SegmentKind
from keepsight.schemas import ApiModel


class TimelineRoute(ApiModel):
    """The cleaned route as columns of equal length."""

    times_s: list[int] = Field(description="Unix time, in ascending order.")
    lats_e6: list[int] = Field(description="Millionths of a degree.")
    lons_e6: list[int] = Field(description="Millionths of a degree.")
    speeds_kmh: list[int]


class TimelineEntry(ApiModel):
    kind: SegmentKind
    start: datetime
    end: datetime
    start_index: int = Field(description="The index of the first point in the route.")
    end_index: int = Field(description="The index of the last point in the route.")
    distance_km: float
    max_speed: float
    start_place_name: str | None = Field(description="The name of the fence that contains the first point.")
    end_place_name: str | None


class TimelineRead(ApiModel):
    distance_km: float
    moving_s: int
    entries: list[TimelineEntry]
    route: TimelineRoute
