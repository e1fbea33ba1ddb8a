from uuid import UUID

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.features.alarms.models import Alarm
from keepsight.features.positions.models import RETENTION, Position
from keepsight.features.purges.models import PendingPurge
from keepsight.integrations import get_integrations
from keepsight.jobs.queue import enqueue_job

PURGE_JOB = "run_purges"

logger = structlog.get_logger(__name__)


def get_device_key_prefix(device_id: UUID) -> str:
    return f"devices/{device_id}"


def schedule_device_purge(session: Session, *, device_id: UUID) -> None:
    session.add(PendingPurge(key_prefix=get_device_key_prefix(device_id), device_id=device_id))
    enqueue_job(session, PURGE_JOB)


def schedule_directory_purge(session: Session, *, key_prefix: str) -> None:
    """Delete the storage directory `key_prefix` if this transaction commits."""
    session.add(PendingPurge(key_prefix=key_prefix))
    enqueue_job(session, PURGE_JOB)


def run_pending_purges(session: Session) -> None:
    for purge in session.scalars(select(PendingPurge).with_for_update(skip_locked=True)).all():
        if purge.device_id:
            session.execute(delete(Position).where(Position.device_id == purge.device_id))
        try:
            get_integrations().storage.delete_directory(purge.key_prefix)
        except OSError:
            # The row stays for the next run. An uncaught error would roll back every other purge too.
            logger.exception("directory_purge_failed", key_prefix=purge.key_prefix)
        else:
            session.delete(purge)


def clear_expired_alarm_positions(session: Session) -> None:
    """An alarm holds a copy of a position, which must not outlive the original."""
    is_expired = Alarm.fix_at < get_current_time() - RETENTION
    session.execute(update(Alarm).where(is_expired).values(lat=None, lon=None, fix_at=None))
