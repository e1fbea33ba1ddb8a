"""The data that a new development database starts with. It is created through the features' own services."""

from datetime import timedelta

from sqlalchemy import select

from dev.history import get_local_today, insert_history
from dev.seed.accounts import create_accounts
from dev.seed.alarms import create_alarms
from dev.seed.chat import create_chat
from dev.seed.device_settings import create_device_settings
from keepsight.database import open_transaction
from keepsight.features.users.models import User

HISTORY_DAY_COUNT = 14


def seed_database() -> None:
    """Do nothing if the database has a user."""
    with open_transaction() as session:
        if session.scalar(select(User.id).limit(1)):
            return
        family = create_accounts(session)
        create_device_settings(session, family)
        for device in family.devices:
            for days_ago in range(HISTORY_DAY_COUNT, -1, -1):
                insert_history(session, device=device, day=get_local_today(device) - timedelta(days=days_ago))
        create_alarms(session, family)
        create_chat(session, family)
