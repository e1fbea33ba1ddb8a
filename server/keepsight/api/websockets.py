"""Authentication and lifetime of a WebSocket, whose first message is `{token}`."""

import asyncio
from collections.abc import Coroutine
from uuid import UUID

from fastapi import WebSocket
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from keepsight.database import open_transaction
from keepsight.errors import KeepsightError, UnauthenticatedError
from keepsight.features.auth.tokens import authenticate_token
from keepsight.schemas import ApiModel

TOKEN_TIMEOUT_S = 10
APPLICATION_CLOSE_CODE_OFFSET = 4000


class TokenMessage(ApiModel):
    token: str


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(TOKEN_TIMEOUT_S):
            message = await websocket.receive()
        return TokenMessage.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise UnauthenticatedError(f"no {{token}} message within TOKEN_TIMEOUT_S={TOKEN_TIMEOUT_S}") from error


def authenticate_user_id(token: str) -> UUID:
    with open_transaction() as session:
        return authenticate_token(session, token=token).user_id


async def close_with_error(websocket: WebSocket, error: KeepsightError) -> None:
    """Close with code 4000 + the HTTP status of `error`, and with the error code as the reason."""
    if websocket.client_state is WebSocketState.CONNECTED:
        await websocket.close(APPLICATION_CLOSE_CODE_OFFSET + error.status_code, error.code)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def run_until_first_exit(*coroutines: Coroutine[None, None, None]) -> None:
    """Run `coroutines` until one returns or raises, then cancel the others."""
    tasks = [asyncio.create_task(coroutine) for coroutine in coroutines]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        for task in finished_tasks:
            task.result()
    finally:
        for task in tasks:
            task.cancel()
