from collections.abc import Callable
from datetime import UTC, datetime

from sqlalchemy.orm import Session

from keepsight.errors import InvalidInputError
from keepsight.features.devices.models import Device
from keepsight.features.monitoring.places import load_named_regions
from keepsight.features.playback.gpx import build_gpx
from keepsight.features.playback.loading import load_fixes
from keepsight.features.playback.schemas import TimelineEntry, TimelineRead, TimelineRoute
from keepsight.features.playback.track import (
    Segment,
    Track,
    TrackPoint,
    build_track,
    clip_track,
    list_segments,
    summarize_track,
)
from keepsight.features.positions.service import validate_period

MIN_YEAR, MAX_YEAR = 1970, 9000


def validate_year(year: int, *, field: str) -> None:
    """Refuse a year so close to the limits of `datetime` that date arithmetic overflows."""
    if not MIN_YEAR <= year <= MAX_YEAR:
        raise InvalidInputError(f"{field} has year={year}, expected {MIN_YEAR} to {MAX_YEAR}", field=field)


def build_timeline(session: Session, *, device: Device, start: datetime, end: datetime) -> TimelineRead:
    track = _load_track(session, device, start, end)
    find_place_name = _create_place_finder(session, device)
    summary = summarize_track(track)
    return TimelineRead(
        distance_km=summary.distance_km,
        moving_s=round(summary.moving_s),
        entries=[_build_entry(track, segment, find_place_name) for segment in list_segments(track)],
        route=TimelineRoute(
            times_s=[round(point.time_s) for point in track],
            lats_e6=[round(point.lat * 1e6) for point in track],
            lons_e6=[round(point.lon * 1e6) for point in track],
            speeds_kmh=[round(point.speed_kmh) for point in track],
        ),
    )


def export_gpx(session: Session, *, device: Device, start: datetime, end: datetime) -> bytes:
    track = _load_track(session, device, start, end)
    return build_gpx(track, name=device.name, find_place_name=_create_place_finder(session, device))


def _load_track(session: Session, device: Device, start: datetime, end: datetime) -> Track:
    validate_period(start, end)
    validate_year(start.year, field="from")
    fixes = load_fixes(session, device_id=device.id, start=start, end=end)
    return clip_track(build_track(fixes), start.timestamp(), end.timestamp())


def _create_place_finder(session: Session, device: Device) -> Callable[[TrackPoint], str | None]:
    """Return a function that gives the name of the smallest fence around a point."""
    regions = sorted(
        load_named_regions(session, [device.id])[device.id], key=lambda named: named.region.compute_area_m2()
    )
    return lambda point: next((named.name for named in regions if named.region.contains(point.lat, point.lon)), None)


def _build_entry(track: Track, segment: Segment, find_place_name: Callable[[TrackPoint], str | None]) -> TimelineEntry:
    points = track[segment.start_index : segment.end_index + 1]
    summary = summarize_track(points)
    return TimelineEntry(
        kind=segment.kind,
        start=datetime.fromtimestamp(round(points[0].time_s), UTC),
        end=datetime.fromtimestamp(round(points[-1].time_s), UTC),
        start_index=segment.start_index,
        end_index=segment.end_index,
        distance_km=summary.distance_km,
        max_speed=0 if points[0].is_stop_start else summary.max_speed_kmh,
        start_place_name=find_place_name(points[0]),
        end_place_name=find_place_name(points[-1]),
    )
