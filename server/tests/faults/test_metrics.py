import pytest

from benchmarks.deployment import find_free_port, poll_until
from keepsight.clock import get_current_time
from tests.support.factories import create_imei
from tests.support.frames import build_gt06_location, build_gt06_login, open_unit_socket


def read_metric(deployment, role, name, **labels):
    return deployment.list_running_processes(role)[0].read_metric(name, **labels)


@pytest.mark.parametrize(
    ("role", "name", "labels"),
    [
        ("gateway", "keepsight_connections", {"protocol": "watch"}),
        ("gateway", "keepsight_fixes_total", {}),
        ("worker", "keepsight_job_lag_seconds_count", {"job_name": "check_fixes"}),
    ],
)
def test_metric_counts_the_fleet(deployment, fleet, role, name, labels):
    assert poll_until(lambda: read_metric(deployment, role, name, **labels)) >= 1


def test_fix_of_an_unbound_unit_is_counted_as_dropped(deployment):
    with open_unit_socket(deployment.gt06_port) as tracker:
        tracker.sendall(build_gt06_login(create_imei()) + build_gt06_location(ts=get_current_time()))

        assert poll_until(lambda: read_metric(deployment, "gateway", "keepsight_dropped_fixes_total", reason="unbound"))


def test_processes_with_the_same_settings_get_different_ports(deployment):
    with deployment.run_processes(["worker", "worker"], METRICS_PORT=str(find_free_port())):
        ports = {process.find_log_record("metrics_server_started")["port"] for process in deployment.processes[-2:]}

    assert len(ports) == 2
