from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from keepsight.features.school_guard import deadlines
from keepsight.jobs.queue import enqueue_job, register_job
from keepsight.jobs.timers import register_timer

RUN_DUE_GUARDS_JOB = "run_due_guards"
BATCH_SIZE = 100
"""Most schools start at the same time. A job blocks the fix check of its watches until it commits."""


@register_timer(timedelta(seconds=20))
def check_school_deadlines(session: Session) -> None:
    device_ids = deadlines.list_due_device_ids(session)
    for start in range(0, len(device_ids), BATCH_SIZE):
        enqueue_job(session, RUN_DUE_GUARDS_JOB, device_ids[start : start + BATCH_SIZE])


@register_job(RUN_DUE_GUARDS_JOB)
def run_due_guards(session: Session, device_ids: list[UUID]) -> None:
    deadlines.run_due_guards(session, device_ids)
