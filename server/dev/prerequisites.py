"""Checks that PostgreSQL and Redis answer. Each failure exits with one line that says what to do."""

import os
import sys

import psycopg
import redis

CONNECT_TIMEOUT_S = 5


def connect_to_postgresql(url: str, *, variable_name: str) -> psycopg.Connection:
    """Connect to the maintenance database of the cluster at `url`."""
    try:
        return psycopg.connect(url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_S)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2].strip()
        sys.exit(
            f"Cannot connect to PostgreSQL ({reason}). "
            f"Start it, or set {variable_name} to a postgresql:// URL whose role may create databases."
        )


def check_redis(url: str, *, variable_name: str) -> None:
    try:
        with redis.Redis.from_url(url, socket_connect_timeout=CONNECT_TIMEOUT_S) as client:
            client.ping()
    except redis.RedisError:
        sys.exit(f"Cannot connect to Redis. Start it (redis-server), or set {variable_name} to its redis:// URL.")


def check_test_services() -> None:
    database_url = os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres")
    connect_to_postgresql(database_url, variable_name="TEST_DATABASE_URL").close()
    check_redis(os.environ.get("TEST_REDIS_URL", "redis://localhost:6379/0"), variable_name="TEST_REDIS_URL")


if __name__ == "__main__":
    check_test_services()
