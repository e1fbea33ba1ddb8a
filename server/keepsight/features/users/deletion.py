from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from keepsight.features.devices.binding import unbind_device
from keepsight.features.devices.models import Role
from keepsight.features.devices.service import list_shares
from keepsight.features.sharing.members import remove_viewer
from keepsight.features.users.models import User
from keepsight.features.users.signals import user_deleting


def delete_user(session: Session, *, user: User) -> None:
    """Delete the user with every row that cascades. Jobs that start at the commit purge positions and files."""
    # The lock keeps a concurrent bind or accepted invite from adding a share after the list is read.
    session.execute(select(User.id).where(User.id == user.id).with_for_update())
    user_deleting.send(session, user)
    for share in list_shares(session, user=user):
        if share.role is Role.OWNER:
            unbind_device(session, device=share.device)
        else:
            remove_viewer(session, share=share)
    session.execute(delete(User).where(User.id == user.id))
