from datetime import timedelta

from keepsight.clock import get_current_time
from keepsight.features.positions.partitions import create_partitions
from keepsight.jobs.timers import run_timer


class FrozenClock:
    def __init__(self, traveller):
        self._traveller = traveller

    @property
    def now(self):
        return get_current_time()

    def advance(self, **duration):
        self._traveller.shift(timedelta(**duration))

    def move_to(self, time):
        """Jump to `time`, and create the position partitions that the scheduler would have created by then."""
        self._traveller.move_to(time)
        run_timer(create_partitions)
