"""Builds a day's row once the day is over. The current day is computed only when a report asks for it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from keepsight.features.devices.models import Device, DeviceState
from keepsight.features.reports.daily_stats import list_finished_dates, store_daily_stats
from keepsight.features.reports.statistics import analyze_day
from keepsight.jobs.queue import enqueue_job, register_job
from keepsight.jobs.timers import register_timer

BUILD_DAILY_STATS_JOB = "build_daily_stats"
MAX_DATE_COUNT_PER_JOB = 7
"""Bounds how long a job holds a worker and the device's lock."""


@register_timer(timedelta(minutes=15))
def enqueue_daily_stat_jobs(session: Session) -> None:
    rows = session.execute(
        select(Device.id, Device.time_zone, DeviceState.stale_stat_dates)
        .join(Device.state)
        .where(func.cardinality(DeviceState.stale_stat_dates) > 0)
    )
    for device_id, time_zone, stale_dates in rows:
        if list_finished_dates(stale_dates, time_zone):
            enqueue_job(session, BUILD_DAILY_STATS_JOB, device_id)


@register_job(BUILD_DAILY_STATS_JOB)
def build_daily_stats(session: Session, device_id: UUID) -> None:
    device = session.get(Device, device_id)
    if device is None:
        return
    dates = list_finished_dates(device.state.stale_stat_dates, device.time_zone)
    analyses = [analyze_day(session, device=device, day=day) for day in dates[-MAX_DATE_COUNT_PER_JOB:]]
    store_daily_stats(session, device=device, analyses=analyses)
    if len(dates) > MAX_DATE_COUNT_PER_JOB:
        enqueue_job(session, BUILD_DAILY_STATS_JOB, device_id)
