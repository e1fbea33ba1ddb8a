"""Computes the statistics of one day from its fixes, alarms and battery readings."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from itertools import pairwise

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from keepsight.features.devices.models import Device
from keepsight.features.playback.loading import build_fix_filter, load_fixes
from keepsight.features.playback.track import (
    SegmentKind,
    Track,
    build_track,
    clip_track,
    list_segments,
    summarize_track,
)
from keepsight.features.positions.models import BatteryReading
from keepsight.features.reports.aggregates import count_alarms, list_min_batteries
from keepsight.features.reports.periods import get_day_bounds, list_hour_bounds
from keepsight.features.reports.schemas import DailyStatRead, HourlyStatRead, PeriodStat


@dataclass(frozen=True)
class DayAnalysis:
    stat: DailyStatRead
    track: Track
    input_count: int


def analyze_day(session: Session, *, device: Device, day: date) -> DayAnalysis:
    start, end = get_day_bounds(day, device.time_zone)
    # Counted before the readings are aggregated, so that a concurrent reading makes the analysis outdated.
    reading_count = _count_battery_readings(session, device, start, end)
    fixes = load_fixes(session, device_id=device.id, start=start, end=end)
    track = build_track(fixes)
    [stat] = _compute_stats(session, device, track, [start, end])
    return DayAnalysis(DailyStatRead(device_id=device.id, date=day, **dict(stat)), track, len(fixes) + reading_count)


def compute_hourly_stats(session: Session, *, device: Device, analysis: DayAnalysis) -> list[HourlyStatRead]:
    bounds = list_hour_bounds(analysis.stat.date, device.time_zone)
    stats = _compute_stats(session, device, analysis.track, bounds)
    return [HourlyStatRead(start=start, **dict(stat)) for start, stat in zip(bounds, stats, strict=False)]


def count_day_inputs(session: Session, *, device: Device, day: date) -> int:
    """Return the `input_count` that an analysis of `day` would have now."""
    start, end = get_day_bounds(day, device.time_zone)
    fix_count = session.execute(select(func.count()).where(build_fix_filter(device.id, start, end))).scalar_one()
    return fix_count + _count_battery_readings(session, device, start, end)


def _count_battery_readings(session: Session, device: Device, start: datetime, end: datetime) -> int:
    return session.execute(
        select(func.count()).where(
            BatteryReading.device_id == device.id, BatteryReading.ts >= start, BatteryReading.ts < end
        )
    ).scalar_one()


def _compute_stats(session: Session, device: Device, track: Track, bounds: Sequence[datetime]) -> list[PeriodStat]:
    alarm_counts = count_alarms(session, device_id=device.id, bounds=bounds)
    min_batteries = list_min_batteries(session, device_id=device.id, bounds=bounds)
    stats = []
    for (start, end), alarm_count, min_battery in zip(pairwise(bounds), alarm_counts, min_batteries, strict=True):
        points = clip_track(track, start.timestamp(), end.timestamp())
        summary = summarize_track(points)
        stats.append(
            PeriodStat(
                distance_km=summary.distance_km,
                drive_min=round(summary.moving_s / 60),
                max_speed=summary.max_speed_kmh,
                alarm_count=alarm_count,
                min_battery=min_battery,
                trip_count=sum(segment.kind is SegmentKind.TRIP for segment in list_segments(points)),
            )
        )
    return stats
