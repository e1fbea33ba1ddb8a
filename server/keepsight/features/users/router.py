from fastapi import APIRouter

from keepsight.api.dependencies import CurrentUser
from keepsight.features.users import service
from keepsight.features.users.schemas import UserRead, UserUpdate

router = APIRouter(prefix="/me", tags=["users"])


@router.get("")
def get_profile(user: CurrentUser) -> UserRead:
    return UserRead.model_validate(user)


@router.patch("")
def update_profile(user: CurrentUser, body: UserUpdate) -> UserRead:
    service.update_user(user, changes=body)
    return UserRead.model_validate(user)
