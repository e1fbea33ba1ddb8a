from celery.signals import setup_logging

from keepsight.jobs.queue import celery_app
from keepsight.logs import configure_logging


def run_worker() -> None:
    # A receiver of setup_logging stops Celery from replacing the log handlers.
    setup_logging.connect(lambda **_: configure_logging(), weak=False)
    celery_app.worker_main(["--quiet", "worker", "--without-gossip", "--without-mingle", "--without-heartbeat"])
