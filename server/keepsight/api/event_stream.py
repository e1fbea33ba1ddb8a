"""WS /events: forwards published events to the sockets of their recipients."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from keepsight.api.websockets import (
    authenticate_user_id,
    close_with_error,
    receive_token,
    run_until_first_exit,
    wait_for_disconnect,
)
from keepsight.errors import KeepsightError
from keepsight.features.events.service import EVENT_CHANNEL, TOKEN_REVOKED, decode_deliveries
from keepsight.pubsub import receive_messages

MAX_PENDING_EVENT_COUNT = 1000
TOKEN_CHECK_INTERVAL_S = 30

router = APIRouter()


class EventHub:
    """One Redis subscription per API process, shared by all of its sockets."""

    def __init__(self) -> None:
        self._queues: defaultdict[str, set[asyncio.Queue[str]]] = defaultdict(set)

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Queue[str]]:
        queue: asyncio.Queue[str] = asyncio.Queue(MAX_PENDING_EVENT_COUNT)
        queues = self._queues[str(user_id)]
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues[str(user_id)]

    async def forward_events(self) -> None:
        async for message in receive_messages(EVENT_CHANNEL):
            for user_id, event in decode_deliveries(message):
                for queue in self._queues.get(user_id, ()):
                    # A slow client misses events, and its polling catches up.
                    with suppress(asyncio.QueueFull):
                        queue.put_nowait(event)


async def send_events(websocket: WebSocket, queue: asyncio.Queue[str], token: str) -> None:
    while True:
        event = await queue.get()
        if event == TOKEN_REVOKED:
            await asyncio.to_thread(authenticate_user_id, token)
        else:
            await websocket.send_text(event)


async def check_token_periodically(token: str) -> None:
    """Detect an expired token, and a revocation whose notification was lost."""
    while True:
        await asyncio.sleep(TOKEN_CHECK_INTERVAL_S)
        await asyncio.to_thread(authenticate_user_id, token)


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        token = await receive_token(websocket)
        user_id = await asyncio.to_thread(authenticate_user_id, token)
        with websocket.app.state.event_hub.subscribe(user_id) as queue, suppress(WebSocketDisconnect):
            await run_until_first_exit(
                send_events(websocket, queue, token), check_token_periodically(token), wait_for_disconnect(websocket)
            )
    except KeepsightError as error:
        await close_with_error(websocket, error)
