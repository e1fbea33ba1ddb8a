"""Each test process gets a PostgreSQL database, a Redis key prefix and a media directory of its own."""

import os
import shutil
import tempfile
import uuid
from datetime import UTC, datetime

import psycopg
import pytest
import time_machine
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import make_url

from keepsight.api.app import create_app
from keepsight.config import get_settings
from keepsight.database import Base, get_engine, open_transaction
from keepsight.features.devices.models import DeviceType
from keepsight.integrations import Integrations, set_integrations
from keepsight.integrations.storage import LocalFileStorage
from keepsight.jobs.queue import celery_app
from keepsight.pubsub import get_redis, get_redis_key
from keepsight.schema_upgrade import upgrade_schema
from keepsight.startup import initialize_process
from tests.support.clock import FrozenClock
from tests.support.factories import create_account, create_device
from tests.support.fakes import FakeOutbox
from tests.support.gateway import run_gateway_in_thread

START_TIME = datetime(2027, 1, 11, 9, 0, tzinfo=UTC)
ADMIN_DATABASE_URL = os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres")
DATABASE_NAME = f"keepsight_test_{uuid.uuid4().hex[:12]}"

os.environ.update(
    DATABASE_URL=make_url(ADMIN_DATABASE_URL).set(database=DATABASE_NAME).render_as_string(hide_password=False),
    REDIS_URL=os.environ.get("TEST_REDIS_URL", "redis://localhost:6379/0"),
    REDIS_KEY_PREFIX=DATABASE_NAME,
    JWT_SECRET="test-secret-of-at-least-32-characters",
    SMTP_URL="smtp://127.0.0.1:2525",
    MAIL_FROM="keepsight@example.com",
    MEDIA_DIRECTORY=os.path.join(tempfile.gettempdir(), DATABASE_NAME),
    BIND_HOST="127.0.0.1",
)

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None, max_examples=100)
hypothesis_settings.load_profile("seeded")


def create_integrations(outbox):
    return Integrations(mail=outbox, sms=outbox, push=outbox, storage=LocalFileStorage(get_settings().media_directory))


@pytest.fixture(scope="session")
def migrated_database():
    with psycopg.connect(ADMIN_DATABASE_URL, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {DATABASE_NAME}")
        initialize_process(create_integrations(FakeOutbox()))
        celery_app.conf.update(task_always_eager=True, task_eager_propagates=True)
        with time_machine.travel(START_TIME):
            upgrade_schema()
        yield
        get_engine().dispose()
        connection.execute(f"DROP DATABASE {DATABASE_NAME} WITH (FORCE)")


@pytest.fixture
def clock(migrated_database):
    """Frozen at START_TIME, which is a Monday."""
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield FrozenClock(traveller)


@pytest.fixture
def outbox(migrated_database):
    outbox = FakeOutbox()
    set_integrations(create_integrations(outbox))
    return outbox


@pytest.fixture
def database(clock, outbox):
    """Empty stores, a frozen clock, and jobs that run inline after the commit that enqueues them."""
    yield
    with open_transaction() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())
    for key in get_redis().scan_iter(get_redis_key("*"), count=10_000):
        get_redis().delete(key)
    shutil.rmtree(get_settings().media_directory, ignore_errors=True)


@pytest.fixture(scope="session")
def api(migrated_database):
    with TestClient(create_app()) as client:
        yield client


@pytest.fixture
def client(api, database):
    """A client with no token."""
    return api


@pytest.fixture
def owner(client):
    return create_account(client, "owner@example.com")


@pytest.fixture
def other_account(client):
    return create_account(client, "other@example.com")


@pytest.fixture
def vehicle(owner):
    return create_device(owner, DeviceType.VEHICLE)


@pytest.fixture
def watch(owner):
    return create_device(owner, DeviceType.WATCH)


@pytest.fixture
def collar(owner):
    return create_device(owner, DeviceType.PET)


@pytest.fixture
def gateway_ports(database):
    """A real gateway on loopback. The value maps each WireProtocol to its port."""
    with run_gateway_in_thread() as ports:
        yield ports
