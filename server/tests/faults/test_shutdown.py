from datetime import timedelta

import psycopg

from benchmarks.deployment import is_port_open, poll_until
from keepsight.clock import get_current_time
from tests.support.frames import (
    build_gt06_frame,
    build_gt06_location,
    build_gt06_login,
    open_unit_socket,
    receive_bytes,
)

ACK_SIZE_BYTES = 10
HEARTBEAT = build_gt06_frame(0x13, bytes([0, 6, 4, 0, 2]))


def test_sigterm_stores_the_pending_batch(deployment, fleet):
    (gateway,) = deployment.list_running_processes("gateway")
    fleet.portal.call(setattr, fleet.tracker, "is_online", False)
    start = get_current_time() - timedelta(hours=2)
    locations = [build_gt06_location(ts=start + timedelta(seconds=index)) for index in range(50)]

    with psycopg.connect(deployment.environment["DATABASE_URL"]) as connection:
        # The lock keeps the fixes in the gateway's memory until it has begun to shut down.
        connection.execute("LOCK TABLE device_states IN EXCLUSIVE MODE")
        with open_unit_socket(deployment.gt06_port) as tracker:
            tracker.sendall(build_gt06_login(fleet.tracker.imei) + b"".join(locations) + HEARTBEAT)
            receive_bytes(tracker, 2 * ACK_SIZE_BYTES)
            gateway.popen.terminate()
            poll_until(lambda: not is_port_open(deployment.gt06_port))
    gateway.popen.wait(60)
    poll_until(deployment.start_process("gateway").is_ready)

    period = {"from": start.replace(microsecond=0).isoformat(), "to": (start + timedelta(hours=1)).isoformat()}
    assert len(fleet.get_json(f"{fleet.paths[fleet.tracker]}/positions", **period)) == 50
