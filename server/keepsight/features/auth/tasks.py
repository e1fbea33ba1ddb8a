from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.features.auth.models import AuthSession, SignInCode
from keepsight.jobs.timers import register_timer


@register_timer(timedelta(minutes=1))
def delete_expired_credentials(session: Session) -> None:
    now = get_current_time()
    session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
