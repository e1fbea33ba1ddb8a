"""The production entry point."""

import argparse
import sys
from collections.abc import Callable

from pydantic import ValidationError

from keepsight.api.app import create_app, run_api
from keepsight.config import get_settings
from keepsight.gateway.server import run_gateway
from keepsight.integrations import create_production_integrations
from keepsight.jobs.timers import run_scheduler
from keepsight.jobs.worker import run_worker
from keepsight.logs import configure_logging
from keepsight.metrics import start_metrics_server
from keepsight.process_limits import configure_process_limits
from keepsight.schema_upgrade import upgrade_schema
from keepsight.startup import initialize_process

PROCESSES: dict[str, Callable[[], None]] = {
    "migrate": upgrade_schema,
    "api": lambda: run_api(create_app()),
    "gateway": run_gateway,
    "worker": run_worker,
    "scheduler": run_scheduler,
}


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m keepsight")
    parser.add_argument("process", choices=PROCESSES)
    process = parser.parse_args().process
    try:
        settings = get_settings()
    except ValidationError as error:
        problems = "; ".join(f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors())
        sys.exit(f"Invalid environment variables. {problems}")
    configure_logging()
    initialize_process(create_production_integrations(settings))
    if process != "migrate":
        configure_process_limits()
        start_metrics_server(process)
    PROCESSES[process]()


if __name__ == "__main__":
    main()
