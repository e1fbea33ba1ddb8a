from fastapi import APIRouter

from keepsight.api.dependencies import CurrentUser, DatabaseSession
from keepsight.features.auth.schemas import CodeVerification
from keepsight.features.users import deletion, profile
from keepsight.features.users.schemas import UserRead, UserUpdate

router = APIRouter(prefix="/me", tags=["users"])


@router.get("")
def get_profile(user: CurrentUser) -> UserRead:
    return UserRead.model_validate(user)


@router.patch("")
def update_profile(user: CurrentUser, body: UserUpdate, session: DatabaseSession) -> UserRead:
    profile.update_user(session, user=user, changes=body)
    return UserRead.model_validate(user)


@router.post("/addresses")
def add_address(user: CurrentUser, body: CodeVerification, session: DatabaseSession) -> UserRead:
    """The code comes from POST /auth/code. An account has one address of each kind, and a new one replaces it."""
    profile.add_address(session, user=user, address=body.email_or_phone, code=body.code)
    return UserRead.model_validate(user)


@router.delete("", status_code=204)
def delete_account(user: CurrentUser, session: DatabaseSession) -> None:
    deletion.delete_user(session, user=user)
