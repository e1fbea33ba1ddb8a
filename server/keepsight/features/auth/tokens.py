"""Session tokens. A token names an AuthSession row, which holds its expiry so that use can extend it."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.config import get_settings
from keepsight.errors import UnauthenticatedError
from keepsight.features.auth.models import AuthSession
from keepsight.features.events.service import publish_token_revocation
from keepsight.features.users.models import User

JWT_ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)


def issue_token(session: Session, *, user: User) -> str:
    auth_session = AuthSession(user=user, expires_at=get_current_time() + TOKEN_LIFETIME)
    session.add(auth_session)
    session.flush()
    claims = {"sub": str(user.id), "jti": str(auth_session.id)}
    return jwt.encode(claims, _load_signing_key(), JWT_ALGORITHM)


def authenticate_token(session: Session, *, token: str) -> AuthSession:
    try:
        claims = jwt.decode(token, _load_signing_key(), [JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("token is malformed or has a wrong signature") from error
    now = get_current_time()
    auth_session = session.get(AuthSession, UUID(claims["jti"]))
    if auth_session is None or auth_session.expires_at <= now:
        raise UnauthenticatedError("token is revoked or expired")
    if auth_session.expires_at < now + TOKEN_LIFETIME - RENEWAL_INTERVAL:
        auth_session.expires_at = now + TOKEN_LIFETIME
    return auth_session


def revoke_token(session: Session, *, auth_session: AuthSession) -> None:
    session.delete(auth_session)
    publish_token_revocation(session, user_id=auth_session.user_id)


def revoke_all_tokens(session: Session, *, user: User) -> None:
    session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    publish_token_revocation(session, user_id=user.id)


def _load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().jwt_secret.get_secret_value(), JWT_ALGORITHM)
