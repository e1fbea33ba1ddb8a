from collections.abc import Sequence
from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.features.devices.models import Device
from keepsight.features.playback.service import validate_year
from keepsight.features.reports.aggregates import count_alarms, list_min_batteries
from keepsight.features.reports.daily_stats import find_outdated_dates, store_daily_stats
from keepsight.features.reports.models import DailyStat
from keepsight.features.reports.periods import ONE_DAY, get_day_start, list_report_dates
from keepsight.features.reports.schemas import DailyStatRead, ReportRange, ReportRead
from keepsight.features.reports.statistics import analyze_day, compute_hourly_stats


def build_report(session: Session, *, device: Device, report_range: ReportRange, day: date) -> ReportRead:
    """Return the stored statistics, after recomputing the days that have new fixes or battery readings."""
    validate_year(day.year, field="date")
    dates = list_report_dates(report_range, day)
    analyses = {
        outdated_date: analyze_day(session, device=device, day=outdated_date)
        for outdated_date in find_outdated_dates(session, device=device, dates=dates)
    }
    daily_stats = [
        analyses[stat.date].stat if stat.date in analyses else stat
        for stat in _load_daily_stats(session, device, dates)
    ]
    hourly_stats = None
    if report_range is ReportRange.DAY:
        analysis = analyses.get(day) or analyze_day(session, device=device, day=day)
        hourly_stats = compute_hourly_stats(session, device=device, analysis=analysis)
    store_daily_stats(session, device=device, analyses=list(analyses.values()))
    return ReportRead(daily_stats=daily_stats, hourly_stats=hourly_stats)


def _load_daily_stats(session: Session, device: Device, dates: Sequence[date]) -> list[DailyStatRead]:
    """Return one entry for each of the consecutive `dates`, whether or not it has a row."""
    rows = session.scalars(
        select(DailyStat).where(DailyStat.device_id == device.id, DailyStat.date.between(dates[0], dates[-1]))
    )
    stored_stats = {row.date: DailyStatRead.model_validate(row) for row in rows}
    bounds = [get_day_start(day, device.time_zone) for day in [*dates, dates[-1] + ONE_DAY]]
    alarm_counts = count_alarms(session, device_id=device.id, bounds=bounds)
    min_batteries = list_min_batteries(session, device_id=device.id, bounds=bounds)
    stats = []
    for day, alarm_count, min_battery in zip(dates, alarm_counts, min_batteries, strict=True):
        stat = stored_stats.get(day) or DailyStatRead(
            device_id=device.id,
            date=day,
            distance_km=0,
            drive_min=0,
            max_speed=0,
            alarm_count=0,
            min_battery=min_battery,
            trip_count=0,
        )
        # An alarm does not make its day stale, and a row can outlive the alarms that it counted.
        stat.alarm_count = max(stat.alarm_count, alarm_count)
        stats.append(stat)
    return stats
