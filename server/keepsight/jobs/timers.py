"""Periodic work on APScheduler. Timers keep no state of their own, so a restart loses nothing."""

import signal
import threading
from collections.abc import Callable
from datetime import UTC, timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.database import open_transaction

Timer = Callable[[Session], None]

_timer_intervals: dict[Timer, timedelta] = {}


def register_timer(interval: timedelta) -> Callable[[Timer], Timer]:
    """Run a function `(session)` at start-up and then every `interval`. Each run is one transaction."""

    def register(timer: Timer) -> Timer:
        _timer_intervals[timer] = interval
        return timer

    return register


def run_timer(timer: Timer) -> None:
    with open_transaction() as session:
        timer(session)


def run_scheduler() -> None:
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for timer, interval in _timer_intervals.items():
        scheduler.add_job(
            run_timer,
            "interval",
            args=[timer],
            name=timer.__name__,
            seconds=interval.total_seconds(),
            next_run_time=get_current_time(),
        )
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_requested.set())
    scheduler.start()
    stop_requested.wait()
    scheduler.shutdown()
