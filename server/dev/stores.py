"""Creates and resets the database, the Redis keys and the files of one dev server."""

import shutil

from psycopg import sql
from sqlalchemy import make_url

from dev.environment import get_data_directory
from dev.prerequisites import check_redis, connect_to_postgresql
from keepsight.config import get_settings
from keepsight.pubsub import get_redis, get_redis_key
from keepsight.schema_upgrade import upgrade_schema


def prepare_stores(*, should_reset: bool) -> None:
    settings = get_settings()
    check_redis(settings.redis_url, variable_name="REDIS_URL")
    database_name = str(make_url(settings.database_url).database)
    identifier = sql.Identifier(database_name)
    with connect_to_postgresql(settings.database_url, variable_name="DATABASE_URL") as connection:
        if should_reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [database_name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
            _delete_keys_and_files()
    upgrade_schema()


def _delete_keys_and_files() -> None:
    """Delete what an earlier database of the same name left behind."""
    for key in get_redis().scan_iter(get_redis_key("*"), count=10_000):
        get_redis().delete(key)
    shutil.rmtree(get_data_directory(), ignore_errors=True)
