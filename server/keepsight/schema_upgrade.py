"""Brings the database to the current schema."""

from pathlib import Path

from alembic import command
from alembic.config import Config

from keepsight.database import open_transaction
from keepsight.features.positions.partitions import create_partitions

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def upgrade_schema() -> None:
    command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")
    with open_transaction() as session:
        create_partitions(session)
