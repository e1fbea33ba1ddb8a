"""The engine, the declarative base and the transaction boundary."""

import enum
import uuid
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import cache
from typing import Annotated, Any, TypeVar

import structlog
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Engine,
    Enum,
    MetaData,
    Text,
    any_,
    create_engine,
    literal,
    make_url,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, QueryableAttribute, Session, mapped_column

from keepsight.clock import get_current_time
from keepsight.config import get_settings

POOL_SIZE = 10
AFTER_COMMIT_KEY = "after_commit_callbacks"

logger = structlog.get_logger(__name__)

ValueT = TypeVar("ValueT")
UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text(),
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB(),
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=lambda members: [m.value for m in members]
        ),
    }


@cache
def get_engine() -> Engine:
    url = make_url(get_settings().database_url).set(drivername="postgresql+psycopg")
    return create_engine(
        url, pool_size=POOL_SIZE, pool_pre_ping=True, hide_parameters=True, connect_args={"options": "-c timezone=UTC"}
    )


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Commit on exit, or roll back on an exception. Services never commit."""
    with Session(get_engine(), expire_on_commit=False) as session, session.begin():
        yield session
    for callback in session.info.get(AFTER_COMMIT_KEY, []):
        try:
            callback()
        except Exception:
            # The data is committed, and the sweeps repeat whatever a lost notification leaves undone.
            logger.exception("after_commit_callback_failed")


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` after the transaction of `session` commits. A rollback discards it."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def equals_any(column: QueryableAttribute[ValueT], values: Iterable[ValueT]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, but with one array parameter, so that the statement is the same for any batch size."""
    return column == any_(literal(list(values), ARRAY(column.type)))
