"""Background jobs on Celery. A job can be lost or repeated, so each is idempotent and has a timer as its sweep."""

from collections.abc import Callable
from typing import TypeVar

from celery import Celery
from sqlalchemy.orm import Session

from keepsight.config import get_settings
from keepsight.database import open_transaction, run_after_commit
from keepsight.pubsub import SOCKET_TIMEOUT_S, get_redis_key

JobT = TypeVar("JobT", bound=Callable[..., None])

celery_app = Celery("keepsight")


def configure_job_queue() -> None:
    celery_app.conf.update(
        broker_url=get_settings().redis_url,
        broker_transport_options={
            "global_keyprefix": get_redis_key("jobs:"),
            "socket_connect_timeout": SOCKET_TIMEOUT_S,
            "max_retries": 0,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_enable_remote_control=False,
    )


def register_job(name: str) -> Callable[[JobT], JobT]:
    """Register a function `(session, *args)` as the job `name`. Each run is one transaction."""

    def register(job: JobT) -> JobT:
        def run_job(*args: object) -> None:
            with open_transaction() as session:
                job(session, *args)

        celery_app.task(name=name)(run_job)
        return job

    return register


def enqueue_job(session: Session, name: str, *args: object) -> None:
    """Enqueue the job `name` after `session` commits. `args` are JSON values, UUIDs or datetimes."""
    run_after_commit(session, lambda: celery_app.signature(name, args=args).delay())
