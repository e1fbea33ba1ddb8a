from sqlalchemy import text

from keepsight.database import open_transaction


def count_lock_waits():
    query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
    with open_transaction() as session:
        return session.scalar(text(query))
