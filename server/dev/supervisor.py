"""Runs the server's processes as children, and stops all of them when one exits or on a signal."""

import signal
import subprocess
import sys
import threading
from collections.abc import Iterable

POLL_INTERVAL_S = 0.2
SHUTDOWN_TIMEOUT_S = 10


def run_processes(names: Iterable[str]) -> None:
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: stop_requested.set())
    processes = {name: subprocess.Popen([sys.executable, "-m", "dev", name]) for name in names}
    try:
        while not stop_requested.wait(POLL_INTERVAL_S):
            for name, process in processes.items():
                if process.poll() is not None:
                    sys.exit(f"process={name} exited with returncode={process.returncode}")
    finally:
        _stop_processes(list(processes.values()))


def _stop_processes(processes: list[subprocess.Popen[bytes]]) -> None:
    for process in processes:
        process.terminate()
    for process in processes:
        try:
            process.wait(SHUTDOWN_TIMEOUT_S)
        except subprocess.TimeoutExpired:
            process.kill()
