from sqlalchemy.orm import Session

from keepsight.features.users.addresses import find_user_by_address, is_email_address
from keepsight.features.users.models import User
from keepsight.schemas import MAX_NAME_LENGTH

DEFAULT_DISPLAY_NAME = "Keepsight user"


def get_or_create_user(session: Session, *, address: str) -> User:
    if user := find_user_by_address(session, address=address):
        return user
    if is_email_address(address):
        user = User(email=address, display_name=address.partition("@")[0][:MAX_NAME_LENGTH])
    else:
        user = User(phone=address, display_name=DEFAULT_DISPLAY_NAME)
    session.add(user)
    session.flush()
    return user
