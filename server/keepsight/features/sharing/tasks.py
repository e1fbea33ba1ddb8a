from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.features.sharing import invites
from keepsight.features.sharing.models import AccessRequest, Invite
from keepsight.jobs.queue import register_job
from keepsight.jobs.timers import register_timer


@register_job(invites.NOTICE_JOB)
def send_invite_notice(session: Session, invite_id: UUID) -> None:
    invites.send_invite_notice(session, invite_id=invite_id)


@register_timer(timedelta(minutes=10))
def delete_expired_invites_and_requests(session: Session) -> None:
    now = get_current_time()
    session.execute(delete(Invite).where(Invite.expires_at <= now))
    session.execute(delete(AccessRequest).where(AccessRequest.expires_at <= now))
