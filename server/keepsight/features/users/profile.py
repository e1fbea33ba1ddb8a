"""Changes to a user's settings and addresses."""

from sqlalchemy.orm import Session

from keepsight.errors import ConflictError, InvalidInputError
from keepsight.features.auth.codes import WrongCodeError, consume_code
from keepsight.features.devices.service import list_shares
from keepsight.features.devices.signals import members_changed
from keepsight.features.users.addresses import find_user_by_address, is_email_address
from keepsight.features.users.models import User
from keepsight.features.users.schemas import UserUpdate


class WrongAddressCodeError(InvalidInputError):
    """A 401, as sign-in gives, would tell the client that its token is invalid."""

    code = WrongCodeError.code


class AddressTakenError(ConflictError):
    code = "address_taken"


def update_user(session: Session, *, user: User, changes: UserUpdate) -> None:
    previous_name = user.display_name
    for field, value in changes.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, field, value)
    if user.display_name != previous_name:
        _send_members_changed(session, user)


def add_address(session: Session, *, user: User, address: str, code: str) -> None:
    """`code` is checked first, so that only the holder of `address` learns that another account has it."""
    try:
        consume_code(session, address=address, code=code)
    except WrongCodeError as error:
        raise WrongAddressCodeError(str(error), field="code") from error
    if address in user.addresses:
        return
    if find_user_by_address(session, address=address):
        raise AddressTakenError("the address belongs to another account")
    if is_email_address(address):
        user.email = address
    else:
        user.phone = address
        _send_members_changed(session, user)


def _send_members_changed(session: Session, user: User) -> None:
    # Receivers lock the device, and a common order keeps two members' changes from deadlocking.
    for share in sorted(list_shares(session, user=user), key=lambda share: share.device_id):
        members_changed.send(session, share.device)
