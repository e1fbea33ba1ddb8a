"""WS /devices/{id}/listen: forwards a collar's live audio from Redis to its owner. No audio is stored."""

import asyncio
from contextlib import suppress
from functools import partial
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState

from keepsight.api.websockets import close_with_error, receive_token, run_until_first_exit, wait_for_disconnect
from keepsight.errors import KeepsightError
from keepsight.features.listen.decoding import LiveAudioDecoder
from keepsight.features.listen.service import ListenStream, check_stream, start_stream, stop_stream
from keepsight.features.units.models import get_live_audio_channel
from keepsight.gateway.transactions import run_transaction
from keepsight.pubsub import receive_messages

CHECK_INTERVAL_S = 0.5

router = APIRouter()


@router.websocket("/devices/{device_id}/listen")
async def stream_live_audio(websocket: WebSocket, device_id: UUID) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await run_stream(websocket, device_id, await receive_token(websocket))
        except KeepsightError as error:
            await close_with_error(websocket, error)
        else:
            if websocket.client_state is WebSocketState.CONNECTED:
                await websocket.close()


async def run_stream(websocket: WebSocket, device_id: UUID, token: str) -> None:
    stream = await run_transaction(partial(start_stream, device_id=device_id, token=token))
    try:
        await run_until_first_exit(
            forward_audio(websocket, stream), supervise_stream(stream, token), wait_for_disconnect(websocket)
        )
    finally:
        # The collar is told to stop even if a server shutdown cancels this task.
        await asyncio.shield(run_transaction(partial(stop_stream, stream=stream)))


async def forward_audio(websocket: WebSocket, stream: ListenStream) -> None:
    decoder = LiveAudioDecoder()
    async for amr_frames in receive_messages(get_live_audio_channel(stream.unit_id)):
        if stream.is_expired:
            return
        if pcm := decoder.decode_chunk(amr_frames):
            await websocket.send_bytes(pcm)


async def supervise_stream(stream: ListenStream, token: str) -> None:
    while not stream.is_expired:
        await run_transaction(partial(check_stream, stream=stream, token=token))
        await asyncio.sleep(CHECK_INTERVAL_S)
