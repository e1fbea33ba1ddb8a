from datetime import timedelta

from sqlalchemy.orm import Session

from keepsight.features.school_guard.deadlines import run_due_guards
from keepsight.jobs.timers import register_timer


@register_timer(timedelta(seconds=20))
def check_school_deadlines(session: Session) -> None:
    run_due_guards(session)
