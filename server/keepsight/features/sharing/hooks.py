from sqlalchemy import delete
from sqlalchemy.orm import Session

from keepsight.features.sharing.models import Invite
from keepsight.features.users.models import User
from keepsight.features.users.signals import user_deleting


@user_deleting.connect
def delete_received_invites(session: Session, user: User) -> None:
    session.execute(delete(Invite).where(Invite.address.in_(user.addresses)))
