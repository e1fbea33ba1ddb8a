from keepsight.features import load_features
from keepsight.integrations import Integrations, set_integrations
from keepsight.jobs.queue import configure_job_queue


def initialize_process(integrations: Integrations) -> None:
    """Prepare the current process to run services. Every entry point calls this once."""
    set_integrations(integrations)
    configure_job_queue()
    load_features()
