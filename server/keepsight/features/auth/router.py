from fastapi import APIRouter

from keepsight.api.dependencies import ClientHost, CurrentAuthSession, CurrentUser, DatabaseSession
from keepsight.features.auth import codes, tokens
from keepsight.features.auth.schemas import CodeRequest, CodeVerification, SignInRead
from keepsight.features.users.schemas import UserRead
from keepsight.features.users.service import get_or_create_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
def request_code(body: CodeRequest, client_host: ClientHost, session: DatabaseSession) -> None:
    codes.send_code(session, address=body.email_or_phone, client_host=client_host)


@router.post("/verify")
def verify_code(body: CodeVerification, session: DatabaseSession) -> SignInRead:
    codes.consume_code(session, address=body.email_or_phone, code=body.code)
    user = get_or_create_user(session, address=body.email_or_phone)
    return SignInRead(token=tokens.issue_token(session, user=user), user=UserRead.model_validate(user))


@router.post("/sign-out", status_code=204)
def sign_out(auth_session: CurrentAuthSession, session: DatabaseSession) -> None:
    tokens.revoke_token(session, auth_session=auth_session)


@router.post("/sign-out-everywhere", status_code=204)
def sign_out_everywhere(user: CurrentUser, session: DatabaseSession) -> None:
    tokens.revoke_all_tokens(session, user=user)
