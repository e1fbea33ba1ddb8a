"""Keeps the DailyStat rows up to date.

Ingest writes a device's fixes under the lock of its DeviceState row. An analysis runs without that lock, which is
taken only to store the result: a day whose inputs changed in between stays stale.
"""

from collections.abc import Collection, Sequence
from datetime import date

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time, get_local_date
from keepsight.database import equals_any
from keepsight.features.devices.models import Device, DeviceState
from keepsight.features.playback.loading import CONTEXT_MARGIN
from keepsight.features.positions.models import RETENTION, Position
from keepsight.features.reports.models import DailyStat
from keepsight.features.reports.periods import ONE_DAY, list_dates
from keepsight.features.reports.statistics import DayAnalysis, count_day_inputs


def list_finished_dates(dates: Collection[date], time_zone: str) -> list[date]:
    """Return the `dates` that only a late fix can still change, in ascending order."""
    current_date = get_local_date(get_current_time() - CONTEXT_MARGIN, time_zone)
    return sorted(day for day in dates if day < current_date)


def find_outdated_dates(session: Session, *, device: Device, dates: Collection[date]) -> set[date]:
    """Return the `dates` that are stale, or that a fix of an adjacent stale day has changed."""
    stale_dates = set(device.state.stale_stat_dates)
    changed_dates = _find_changed_neighbors(session, device, stale_dates, candidates=set(dates) - stale_dates)
    return stale_dates.intersection(dates) | changed_dates


def store_daily_stats(session: Session, *, device: Device, analyses: Sequence[DayAnalysis]) -> None:
    """Store the `analyses` that are still current. Call it last: the lock blocks ingest until the commit."""
    if not analyses:
        return
    # Unbinding takes this lock before it deletes the device.
    stale_dates = _lock_stale_dates(session, device)
    if session.scalar(select(Device.time_zone).where(Device.id == device.id)) != device.time_zone:
        return
    stored_dates = set()
    for analysis in analyses:
        if count_day_inputs(session, device=device, day=analysis.stat.date) == analysis.input_count:
            values = {**dict(analysis.stat), "input_count": analysis.input_count}
            statement = insert(DailyStat).values(values)
            session.execute(statement.on_conflict_do_update(index_elements=["device_id", "date"], set_=values))
            stored_dates.add(analysis.stat.date)
    # A cleared date no longer points to its neighbors, so the changed ones become stale themselves.
    cleared_dates = stale_dates & stored_dates
    candidates = _list_neighbors(cleared_dates) - stale_dates - stored_dates
    changed_dates = _find_changed_neighbors(session, device, cleared_dates, candidates=candidates)
    _write_stale_dates(session, device, (stale_dates - stored_dates) | changed_dates)


def invalidate_daily_stats(session: Session, device: Device) -> None:
    """Mark every day with history as stale. A day that retention has shortened or removed keeps its row."""
    stale_dates = _lock_stale_dates(session, device)
    now = get_current_time()
    first_fix_at = session.scalar(select(func.min(Position.ts)).where(Position.device_id == device.id))
    first_date = max(
        get_local_date(min(first_fix_at or now, device.created_at), device.time_zone),
        get_local_date(now - RETENTION, device.time_zone) + ONE_DAY,
    )
    # The previous time zone can have put the first fixes on an earlier date.
    session.execute(
        delete(DailyStat).where(
            DailyStat.device_id == device.id,
            DailyStat.date >= first_date - 2 * ONE_DAY,
            DailyStat.date > get_local_date(now - RETENTION, device.time_zone),
        )
    )
    _write_stale_dates(
        session, device, stale_dates.union(list_dates(first_date, get_local_date(now, device.time_zone)))
    )


def _list_neighbors(dates: set[date]) -> set[date]:
    return {day + offset for day in dates for offset in (-ONE_DAY, ONE_DAY)}


def _find_changed_neighbors(session: Session, device: Device, dates: set[date], *, candidates: set[date]) -> set[date]:
    """Return the `candidates` next to one of `dates` whose CONTEXT_MARGIN has gained fixes since they were stored."""
    neighbors = _list_neighbors(dates) & candidates
    if not neighbors:
        return set()
    rows = session.execute(
        select(DailyStat.date, DailyStat.input_count).where(
            DailyStat.device_id == device.id, equals_any(DailyStat.date, neighbors)
        )
    ).all()
    return {
        day
        for day, input_count in rows
        if input_count is not None and count_day_inputs(session, device=device, day=day) > input_count
    }


def _lock_stale_dates(session: Session, device: Device) -> set[date]:
    statement = select(DeviceState.stale_stat_dates).where(DeviceState.device_id == device.id).with_for_update()
    return set(session.scalar(statement) or [])


def _write_stale_dates(session: Session, device: Device, dates: set[date]) -> None:
    session.execute(
        update(DeviceState).where(DeviceState.device_id == device.id).values(stale_stat_dates=sorted(dates))
    )
