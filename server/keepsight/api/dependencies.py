"""The transaction, the caller and the caller's device. Every device route takes its device from here."""

from collections.abc import Iterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from keepsight.database import POOL_SIZE, open_transaction
from keepsight.errors import UnauthenticatedError
from keepsight.features.auth.models import AuthSession
from keepsight.features.auth.tokens import authenticate_token
from keepsight.features.devices.access import load_share, require_owner
from keepsight.features.devices.models import Device, DeviceShare
from keepsight.features.users.models import User


def get_database_session() -> Iterator[Session]:
    with open_transaction() as session:
        yield session


# scope="function" commits before the response is sent. max_concurrency makes a request wait for a connection
# without holding a thread that a request with a connection needs.
DatabaseSession = Annotated[Session, Depends(get_database_session, scope="function", max_concurrency=POOL_SIZE)]
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_auth_session(credentials: BearerCredentials, session: DatabaseSession) -> AuthSession:
    if credentials is None:
        raise UnauthenticatedError("the Authorization header has no Bearer token")
    return authenticate_token(session, token=credentials.credentials)


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


def get_device_share(device_id: UUID, user: CurrentUser, session: DatabaseSession) -> DeviceShare:
    return load_share(session, device_id=device_id, user_id=user.id)


CurrentShare = Annotated[DeviceShare, Depends(get_device_share)]


async def get_member_device(share: CurrentShare) -> Device:
    return share.device


async def get_owned_device(share: CurrentShare) -> Device:
    require_owner(share)
    return share.device


MemberDevice = Annotated[Device, Depends(get_member_device)]
OwnedDevice = Annotated[Device, Depends(get_owned_device)]


async def get_client_host(request: Request) -> str:
    return request.client.host if request.client else ""


ClientHost = Annotated[str, Depends(get_client_host)]
