"""The development entry point: the production processes with stand-ins, simulators and seed data."""

import argparse
import sys
from collections.abc import Callable

from dev.api.app import create_dev_app
from dev.environment import apply_default_environment
from dev.outbox import FakeOutbox
from dev.seed import seed_database
from dev.seed.catalog import OWNER
from dev.stores import prepare_stores
from dev.supervisor import run_processes
from keepsight.api.app import run_api
from keepsight.config import get_settings
from keepsight.gateway.server import run_gateway
from keepsight.integrations import Integrations
from keepsight.integrations.storage import LocalFileStorage
from keepsight.jobs.queue import celery_app
from keepsight.jobs.timers import run_scheduler
from keepsight.jobs.worker import run_worker
from keepsight.logs import configure_logging
from keepsight.startup import initialize_process

WORKER_CHILD_COUNT = 2
PROCESSES: dict[str, Callable[[], None]] = {
    "api": lambda: run_api(create_dev_app()),
    "gateway": run_gateway,
    "worker": run_worker,
    "scheduler": run_scheduler,
}


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("process", nargs="?", choices=PROCESSES, help="run only this process, on a prepared database")
    parser.add_argument("--reset", action="store_true", help="drop the database, its Redis keys and its files first")
    parser.add_argument("--no-seed", action="store_true", help="create no test logins and no history")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    apply_default_environment()
    configure_logging()
    outbox = FakeOutbox()
    storage = LocalFileStorage(get_settings().media_directory)
    initialize_process(Integrations(mail=outbox, sms=outbox, push=outbox, storage=storage))
    celery_app.conf.worker_concurrency = WORKER_CHILD_COUNT
    if arguments.process:
        PROCESSES[arguments.process]()
        return
    prepare_stores(should_reset=arguments.reset)
    if not arguments.no_seed:
        seed_database()
        sys.stderr.write(f"Sign in as {OWNER.email}. The simulator panel, at the app's right edge, shows the code.\n")
    run_processes(PROCESSES)


if __name__ == "__main__":
    main()
