"""The outbox, accounts, landmarks and history."""

import uuid
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import select

from dev import accounts, outbox, town
from dev.history import get_local_today, insert_history
from dev.seed.catalog import TEST_LOGINS, TestLogin
from keepsight.api.dependencies import CurrentUser, DatabaseSession, OwnedDevice
from keepsight.errors import NotFoundError
from keepsight.features.auth.schemas import SignInRead
from keepsight.features.auth.tokens import issue_token
from keepsight.features.users.addresses import Address
from keepsight.features.users.models import User
from keepsight.features.users.schemas import UserRead
from keepsight.schemas import ApiModel, Name, PhoneNumber

router = APIRouter()


class AccountCreate(ApiModel):
    email_or_phone: Address | None = None
    """An existing address signs in to its account. The default is a new address."""
    display_name: Name | None = None
    phone: PhoneNumber | None = None


class ViewerCreate(ApiModel):
    user_id: uuid.UUID


class HistoryCreate(ApiModel):
    days_ago: Annotated[int, Field(ge=0, le=120)] = 1
    """The last day, counted back from today in the device's time zone."""
    day_count: Annotated[int, Field(ge=1, le=45)] = 1
    is_continuous: bool = False


class LandmarkRead(ApiModel):
    name: str
    lat: float
    lon: float


class HistoryRead(ApiModel):
    fix_count: int


@router.get("/outbox")
def list_outbox_messages(to: str | None = None) -> list[outbox.OutboxMessage]:
    return outbox.list_messages(to=to)


@router.get("/pushes")
def list_pushes(user: CurrentUser, after: int | None = None) -> list[outbox.OutboxPush]:
    return outbox.list_pushes(user_id=user.id, after_id=after)


@router.get("/logins")
def list_test_logins(session: DatabaseSession) -> list[TestLogin]:
    emails = set(session.scalars(select(User.email).where(User.email.in_(login.email for login in TEST_LOGINS))))
    return [login for login in TEST_LOGINS if login.email in emails]


@router.get("/landmarks")
def list_landmarks() -> list[LandmarkRead]:
    landmarks = {"Home": town.HOME, "School": town.SCHOOL, "Park": town.PARK, "Office": town.OFFICE}
    return [LandmarkRead(name=name, lat=lat, lon=lon) for name, (lat, lon) in landmarks.items()]


@router.post("/accounts", status_code=201)
def create_account(body: AccountCreate, session: DatabaseSession) -> SignInRead:
    address = body.email_or_phone or f"user-{uuid.uuid4().hex[:8]}@example.com"
    user = accounts.create_user(session, address=address, display_name=body.display_name, phone=body.phone)
    return SignInRead(token=issue_token(session, user=user), user=UserRead.model_validate(user))


@router.post("/devices/{device_id}/viewers", status_code=204)
def add_viewer(device: OwnedDevice, body: ViewerCreate, session: DatabaseSession) -> None:
    user = session.get(User, body.user_id)
    if user is None:
        raise NotFoundError(f"no user has user_id={body.user_id}")
    accounts.add_viewer(session, device=device, user=user)


@router.post("/devices/{device_id}/history", status_code=201)
def create_history(device: OwnedDevice, body: HistoryCreate, session: DatabaseSession) -> HistoryRead:
    last_day = get_local_today(device) - timedelta(days=body.days_ago)
    days = [last_day - timedelta(days=offset) for offset in reversed(range(body.day_count))]
    return HistoryRead(
        fix_count=sum(insert_history(session, device=device, day=day, is_continuous=body.is_continuous) for day in days)
    )
