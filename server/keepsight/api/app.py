import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI

from keepsight.api import event_stream, health
from keepsight.api.error_handlers import ERROR_RESPONSES, add_error_handlers
from keepsight.api.middleware import BodyLimitErrorMiddleware, DefaultHeadersMiddleware
from keepsight.config import get_settings
from keepsight.features import import_feature_modules

MAX_JSON_BODY_BYTES = 64 * 1024
"""The default. An upload route sets its own `max_body_size`."""
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_S = 5
KEEP_ALIVE_TIMEOUT_S = 75
"""Longer than the app's poll interval and a proxy's usual idle timeout, so that no request meets a closing socket."""


@asynccontextmanager
async def run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_hub = event_stream.EventHub()
    task = asyncio.create_task(app.state.event_hub.forward_events())
    yield
    task.cancel()


def create_app() -> FastAPI:
    app = FastAPI(
        title="Keepsight",
        version="1.0.0",
        docs=None,
        lifespan=run_event_hub,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(DefaultHeadersMiddleware)
    for module in [health, event_stream, *import_feature_modules("router")]:
        app.include_router(module.router, max_body_size=MAX_JSON_BODY_BYTES)
    return app


def run_api(app: FastAPI) -> None:
    settings = get_settings()
    uvicorn.run(
        app,
        host=settings.bind_host,
        port=settings.api_port,
        log_config=None,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
    )
