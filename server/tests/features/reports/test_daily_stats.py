from datetime import UTC, date, datetime, timedelta

from sqlalchemy import select

from keepsight.database import open_transaction
from keepsight.features.devices.models import Device, DeviceState
from keepsight.features.reports.daily_stats import store_daily_stats
from keepsight.features.reports.models import DailyStat
from keepsight.features.reports.statistics import analyze_day
from keepsight.features.reports.tasks import enqueue_daily_stat_jobs
from keepsight.jobs.timers import run_timer
from tests.support.hardware import report_fixes
from tests.support.routes import create_trip_fixes

YESTERDAY = date(2027, 1, 10)
YESTERDAY_MORNING = datetime(2027, 1, 10, 7, 0, tzinfo=UTC)


def get_stored_distances(device):
    with open_transaction() as session:
        rows = session.scalars(select(DailyStat).where(DailyStat.device_id == device.id))
        return {row.date: row.distance_km for row in rows}


def get_stale_dates(device):
    with open_transaction() as session:
        return session.get(DeviceState, device.id).stale_stat_dates


def test_job_builds_a_finished_day(vehicle):
    report_fixes(vehicle, create_trip_fixes(YESTERDAY_MORNING, distance_km=12))

    run_timer(enqueue_daily_stat_jobs)

    assert (get_stored_distances(vehicle), get_stale_dates(vehicle)) == ({YESTERDAY: 12}, [])


def test_job_leaves_the_current_day_stale(vehicle):
    report_fixes(vehicle, create_trip_fixes(YESTERDAY_MORNING + timedelta(days=1), distance_km=12))

    run_timer(enqueue_daily_stat_jobs)

    assert (get_stored_distances(vehicle), get_stale_dates(vehicle)) == ({}, [date(2027, 1, 11)])


def test_job_continues_until_a_backlog_is_built(vehicle):
    for age_days in range(10):
        report_fixes(vehicle, create_trip_fixes(YESTERDAY_MORNING - timedelta(days=age_days), distance_km=1))

    run_timer(enqueue_daily_stat_jobs)

    assert list(get_stored_distances(vehicle).values()) == [1] * 10


def test_fix_stored_during_an_analysis_keeps_the_day_stale(vehicle):
    fixes = create_trip_fixes(YESTERDAY_MORNING, distance_km=12)
    report_fixes(vehicle, fixes[:6])

    with open_transaction() as session:
        device = session.get(Device, vehicle.id)
        analysis = analyze_day(session, device=device, day=YESTERDAY)
        report_fixes(vehicle, fixes[6:])
        store_daily_stats(session, device=device, analyses=[analysis])

    assert (get_stored_distances(vehicle), get_stale_dates(vehicle)) == ({}, [YESTERDAY])


def test_time_zone_change_during_an_analysis_discards_it(owner, vehicle):
    report_fixes(vehicle, create_trip_fixes(YESTERDAY_MORNING, distance_km=12))

    with open_transaction() as session:
        device = session.get(Device, vehicle.id)
        analysis = analyze_day(session, device=device, day=YESTERDAY)
        owner.patch(f"/devices/{vehicle.id}", json={"timeZone": "Pacific/Honolulu"})
        store_daily_stats(session, device=device, analyses=[analysis])

    assert get_stored_distances(vehicle) == {}
