"""Background jobs on Celery. A job can be lost or repeated, so each is idempotent and has a timer as its sweep."""

import time
from collections.abc import Callable
from typing import TypeVar

from celery import Celery
from celery.worker.request import Request
from sqlalchemy.orm import Session

from keepsight.config import get_settings
from keepsight.database import open_transaction, run_after_commit
from keepsight.metrics import JOB_LAG
from keepsight.pubsub import SOCKET_TIMEOUT_S, get_redis_key

JobT = TypeVar("JobT", bound=Callable[..., None])

ENQUEUED_AT_HEADER = "enqueued_at_s"

celery_app = Celery("keepsight")


class MeasuredRequest(Request):
    """Runs in the worker's parent process, which serves the metrics, so the child processes need to share none."""

    def on_accepted(self, pid: str, time_accepted: float) -> None:
        super().on_accepted(pid, time_accepted)
        if enqueued_at_s := self.request_dict.get(ENQUEUED_AT_HEADER):
            JOB_LAG.labels(job_name=self.name).observe(time.time() - float(enqueued_at_s))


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
        worker_concurrency=get_settings().worker_concurrency,
        worker_enable_remote_control=False,
    )


def register_job(name: str) -> Callable[[JobT], JobT]:
    """Register a function `(session, *args)` as the job `name`. Each run is one transaction."""

    def register(job: JobT) -> JobT:
        def run_job(*args: object) -> None:
            with open_transaction() as session:
                job(session, *args)

        celery_app.task(name=name, Request=MeasuredRequest)(run_job)
        return job

    return register


def enqueue_job(session: Session, name: str, *args: object) -> None:
    """Enqueue the job `name` after `session` commits. `args` are JSON values, UUIDs or datetimes."""
    signature = celery_app.signature(name, args=args)
    run_after_commit(session, lambda: signature.apply_async(headers={ENQUEUED_AT_HEADER: str(time.time())}))
