import json
from contextlib import contextmanager

from tests.support.gateway import wait_until


@contextmanager
def open_event_stream(account):
    """Yield a socket that is subscribed to the events of `account`."""
    queues = account.client.app.state.event_hub._queues
    subscription_count = len(queues.get(str(account.user.id), ()))
    with account.client.websocket_connect("/events") as socket:
        socket.send_json({"token": account.token})
        wait_until(lambda: len(queues.get(str(account.user.id), ())) > subscription_count)
        yield socket


def receive_event(socket, event_type):
    """Return the next event of `event_type`, skipping the others."""
    while (event := json.loads(socket.receive_text()))["type"] != event_type:
        pass
    return event
