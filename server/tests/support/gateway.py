import time
from contextlib import contextmanager

from anyio.from_thread import start_blocking_portal

from keepsight.gateway.protocols import PROTOCOL_SESSIONS
from keepsight.gateway.server import GatewayServer

POLL_INTERVAL_S = 0.02


@contextmanager
def run_gateway_in_thread():
    server = GatewayServer().serve("127.0.0.1", dict.fromkeys(PROTOCOL_SESSIONS, 0))
    with start_blocking_portal() as portal, portal.wrap_async_context_manager(server) as ports:
        yield ports


def wait_until(get_value, *, timeout_s=15):
    """Return the first truthy result of `get_value`."""
    for _ in range(int(timeout_s / POLL_INTERVAL_S)):
        if value := get_value():
            return value
        time.sleep(POLL_INTERVAL_S)
    raise TimeoutError(f"no truthy value within timeout_s={timeout_s}")
