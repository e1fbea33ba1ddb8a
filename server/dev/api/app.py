import uuid

from fastapi import APIRouter, Depends, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.api import data_routes, simulator_routes
from dev.api.access import PRIVATE_ORIGIN_PATTERN, require_private_caller
from keepsight.api.app import create_app
from keepsight.api.dependencies import get_client_host

dev_router = APIRouter(prefix="/dev", tags=["dev"], dependencies=[Depends(require_private_caller)])
dev_router.include_router(data_routes.router)
dev_router.include_router(simulator_routes.router)


async def create_unique_client_host() -> str:
    """Every local sign-in comes from one IP address, so the limit of codes per IP address is lifted."""
    return uuid.uuid4().hex


def create_dev_app() -> FastAPI:
    app = create_app()
    app.include_router(dev_router, include_in_schema=False)
    app.dependency_overrides[get_client_host] = create_unique_client_host
    app.add_middleware(
        CORSMiddleware, allow_origin_regex=PRIVATE_ORIGIN_PATTERN, allow_methods=["*"], allow_headers=["*"]
    )
    return app
