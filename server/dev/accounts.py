"""Creates accounts and memberships without the sign-in and invitation flows."""

from sqlalchemy.orm import Session

from keepsight.features.devices.models import Device, DeviceShare, Role
from keepsight.features.devices.signals import members_changed
from keepsight.features.users.models import User
from keepsight.features.users.service import get_or_create_user


def create_user(session: Session, *, address: str, display_name: str | None, phone: str | None = None) -> User:
    """Return the user of `address` if there is one, with the given fields replaced."""
    user = get_or_create_user(session, address=address)
    user.display_name = display_name or user.display_name
    user.phone = phone or user.phone
    return user


def add_viewer(session: Session, *, device: Device, user: User) -> None:
    session.add(DeviceShare(device=device, user_id=user.id, role=Role.VIEWER))
    session.flush()
    members_changed.send(session, device)
