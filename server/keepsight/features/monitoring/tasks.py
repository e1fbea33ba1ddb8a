from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from keepsight.features.ingest.service import CHECK_FIXES_JOB
from keepsight.features.monitoring import service
from keepsight.jobs.queue import enqueue_job, register_job
from keepsight.jobs.timers import register_timer

SWEEP_BATCH_SIZE = 1000


@register_job(CHECK_FIXES_JOB)
def check_fixes(session: Session, device_ids: list[str]) -> None:
    service.check_new_fixes(session, [UUID(device_id) for device_id in device_ids])


@register_timer(timedelta(seconds=15))
def sweep_unchecked_fixes(session: Session) -> None:
    device_ids = [str(device_id) for device_id in service.list_unchecked_device_ids(session)]
    for start in range(0, len(device_ids), SWEEP_BATCH_SIZE):
        enqueue_job(session, CHECK_FIXES_JOB, device_ids[start : start + SWEEP_BATCH_SIZE])
