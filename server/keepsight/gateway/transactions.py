import asyncio
from collections.abc import Callable
from concurrent.futures import Executor
from typing import TypeVar

import psycopg
import structlog
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm import Session

from keepsight.database import open_transaction

RETRY_DELAY_S = 0.5

ResultT = TypeVar("ResultT")

logger = structlog.get_logger(__name__)


async def run_transaction(operation: Callable[[Session], ResultT], *, executor: Executor | None = None) -> ResultT:
    """Run `operation` in a thread. Repeat it until the database is reachable and no deadlock aborts it."""

    def run_operation() -> ResultT:
        with open_transaction() as session:
            return operation(session)

    while True:
        try:
            return await asyncio.get_running_loop().run_in_executor(executor, run_operation)
        except (OperationalError, psycopg.OperationalError, PoolTimeoutError) as error:
            logger.warning("transaction_retry", error_type=type(error).__name__)
            await asyncio.sleep(RETRY_DELAY_S)
