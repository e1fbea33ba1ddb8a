from sqlalchemy import delete
from sqlalchemy.orm import Session

from keepsight.features.auth.models import SignInCode
from keepsight.features.auth.tokens import revoke_all_tokens
from keepsight.features.users.models import User
from keepsight.features.users.signals import user_deleting


@user_deleting.connect
def delete_credentials(session: Session, user: User) -> None:
    revoke_all_tokens(session, user=user)
    session.execute(delete(SignInCode).where(SignInCode.address.in_(user.addresses)))
