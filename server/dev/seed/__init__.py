"""The data that a new development database starts with."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from dev.history import insert_history
from dev.seed.accounts import create_accounts
from dev.town import TIME_ZONE
from keepsight.clock import get_current_time
from keepsight.database import open_transaction
from keepsight.features.users.models import User

HISTORY_DAY_COUNT = 14


def seed_database() -> None:
    """Do nothing if the database has a user."""
    with open_transaction() as session:
        if session.scalar(select(User.id).limit(1)):
            return
        family = create_accounts(session)
        today = get_current_time().astimezone(ZoneInfo(TIME_ZONE)).date()
        for days_ago in range(HISTORY_DAY_COUNT, -1, -1):
            for device in family.devices:
                insert_history(session, device=device, day=today - timedelta(days=days_ago))
