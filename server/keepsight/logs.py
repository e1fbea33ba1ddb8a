"""Structured logging. Log fields never hold a code, token, address or coordinate."""

import logging
import traceback

import structlog
from structlog.typing import ExcInfo


def format_exception(exc_info: ExcInfo) -> str:
    """Format the stack and the first line of the message. Later lines can quote row values or request input."""
    exception_type, exception, stack = exc_info
    first_line = str(exception).partition("\n")[0]
    return f"{''.join(traceback.format_tb(stack))}{exception_type.__name__}: {first_line}"


def configure_logging() -> None:
    """Write the records of structlog and of every library to stderr, one JSON object per line."""
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[
                structlog.stdlib.add_log_level,
                structlog.stdlib.add_logger_name,
                structlog.processors.TimeStamper(fmt="iso"),
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.ExceptionRenderer(format_exception),
                structlog.processors.JSONRenderer(),
            ]
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    logging.getLogger("keepsight").setLevel(logging.INFO)
