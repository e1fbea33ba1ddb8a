"""Interpreter and operating system limits of a long-running process."""

import gc
import resource
from contextlib import suppress

GC_ALLOCATION_THRESHOLD = 50_000
"""The default of 700 makes the collector traverse each batch, and every open connection, many times."""


def configure_process_limits() -> None:
    """Call it after the imports, whose objects the garbage collector then skips."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    raise_file_limit()


def raise_file_limit() -> None:
    """Raise the soft limit of open files, which is often 1,024, to the hard limit."""
    _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    # macOS reports an unlimited hard limit and refuses it as a soft limit.
    with suppress(ValueError):
        resource.setrlimit(resource.RLIMIT_NOFILE, (hard_limit, hard_limit))
