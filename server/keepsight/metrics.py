"""Prometheus metrics. Each process serves its own."""

import errno

import structlog
from prometheus_client import Counter, Gauge, Histogram, Info, start_http_server

from keepsight.config import get_settings

PROCESS = Info("keepsight_process", "The role of this process")
OPEN_CONNECTIONS = Gauge("keepsight_connections", "Open device connections", ["protocol"])
STORED_FIXES = Counter("keepsight_fixes", "Fixes stored")
DROPPED_FIXES = Counter("keepsight_dropped_fixes", "Fixes not stored", ["reason"])
JOB_LAG = Histogram(
    "keepsight_job_lag_seconds",
    "Time from enqueueing a job to its start",
    ["job_name"],
    buckets=(0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10, 60),
)

logger = structlog.get_logger(__name__)


def start_metrics_server(role: str) -> None:
    """Listen on the first free port of the configured range, so that processes on one machine do not collide."""
    settings = get_settings()
    PROCESS.info({"role": role})
    for port in range(settings.metrics_port, settings.metrics_port + settings.metrics_port_count):
        try:
            server, _ = start_http_server(port, settings.metrics_host)
        except OSError as error:
            if error.errno != errno.EADDRINUSE:
                raise
        else:
            logger.info("metrics_server_started", role=role, port=server.server_port)
            return
    logger.error("metrics_ports_in_use", first_port=settings.metrics_port, port_count=settings.metrics_port_count)
