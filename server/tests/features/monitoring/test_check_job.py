from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import event, select

from keepsight.database import get_engine, open_transaction
from keepsight.features.devices.models import DeviceState, DeviceType
from keepsight.features.monitoring.tasks import check_fixes, sweep_unchecked_fixes
from keepsight.jobs.timers import run_timer
from tests.support.factories import create_device
from tests.support.hardware import HOME, POINT_800_M_NORTH, create_fix, report_fixes, report_route
from tests.support.monitoring import create_fence, drop_check_jobs, list_alarm_types

IN, OUT = HOME, POINT_800_M_NORTH


def run_check_job(device_ids):
    with open_transaction() as session:
        check_fixes(session, [str(device_id) for device_id in device_ids])


def count_job_statements(owner, clock, device_count):
    devices = [create_device(owner, DeviceType.VEHICLE) for _ in range(device_count)]
    for device in devices:
        report_route(device, clock, [IN])
        create_fence(owner, device)
        with drop_check_jobs():
            report_route(device, clock, [IN, IN])
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", record_statement)
    run_check_job([device.id for device in devices])
    event.remove(get_engine(), "before_cursor_execute", record_statement)
    return len(statements)


def test_sweep_checks_the_fixes_of_a_lost_job(owner, vehicle, clock):
    create_fence(owner, vehicle)
    with drop_check_jobs():
        report_route(vehicle, clock, [OUT, OUT])

    run_timer(sweep_unchecked_fixes)

    assert list_alarm_types(vehicle) == ["fenceOut"]


def test_repeated_job_does_not_count_a_fix_twice(owner, vehicle, clock):
    create_fence(owner, vehicle)
    report_route(vehicle, clock, [OUT])

    run_check_job([vehicle.id])

    assert list_alarm_types(vehicle) == []


def test_concurrent_jobs_raise_each_alarm_once(owner, vehicle, collar, clock):
    for device in (vehicle, collar):
        create_fence(owner, device)
        with drop_check_jobs():
            report_route(device, clock, [OUT, OUT, IN, IN])

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(run_check_job, [[vehicle.id, collar.id], [collar.id, vehicle.id]] * 3))

    assert [list_alarm_types(device) for device in (vehicle, collar)] == [["fenceOut", "fenceIn"]] * 2


def test_exit_is_confirmed_across_a_page_boundary(owner, vehicle, clock):
    create_fence(owner, vehicle)
    start = clock.now
    clock.advance(minutes=10)
    route = [IN] * 199 + [OUT, OUT] + [IN] * 250

    report_fixes(vehicle, [create_fix(point, ts=start + timedelta(seconds=i)) for i, point in enumerate(route)])

    assert list_alarm_types(vehicle) == ["fenceOut", "fenceIn"]


def test_job_skips_an_unbound_device(owner, vehicle, clock):
    create_fence(owner, vehicle)
    with drop_check_jobs():
        report_route(vehicle, clock, [OUT, OUT])

    run_check_job([uuid4(), vehicle.id])

    assert list_alarm_types(vehicle) == ["fenceOut"]


def test_job_does_not_wait_for_the_lock_that_ingest_holds(owner, vehicle, clock):
    create_fence(owner, vehicle)
    with drop_check_jobs():
        report_route(vehicle, clock, [OUT, OUT])

    with ThreadPoolExecutor(1) as executor, open_transaction() as session:
        session.execute(select(DeviceState).with_for_update())
        executor.submit(run_check_job, [vehicle.id]).result(timeout=10)

    assert list_alarm_types(vehicle) == ["fenceOut"]


def test_statement_count_does_not_depend_on_the_device_count(owner, clock):
    assert count_job_statements(owner, clock, 8) == count_job_statements(owner, clock, 1)


def test_current_fixes_are_checked_after_a_fix_dated_in_the_future(owner, vehicle, clock):
    create_fence(owner, vehicle)
    report_fixes(vehicle, [create_fix(IN, ts=clock.now.replace(year=2033))])

    report_route(vehicle, clock, [OUT, OUT])

    assert list_alarm_types(vehicle) == ["fenceOut"]
